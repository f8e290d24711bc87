"""Error codes, and the exception that carries one."""

from enum import StrEnum, auto


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    NOT_OWNER = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    BODY_TOO_LARGE = auto()
    CONTENT_REJECTED = auto()
    PUBLISH_LIMIT_REACHED = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    DATABASE_UNAVAILABLE = auto()


STATUS_BY_ERROR_CODE = {
    ErrorCode.INVALID_REQUEST: 400,
    ErrorCode.NOT_OWNER: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.CONTENT_REJECTED: 422,
    ErrorCode.PUBLISH_LIMIT_REACHED: 429,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
}


class MarketError(Exception):
    """A refused request. The client receives `code` and `message`."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class WheelNotFoundError(MarketError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.NOT_FOUND, "wheel_id: no published wheel has this ID")
