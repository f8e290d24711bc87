"""Conversion of every exception to the ApiError response."""

from apiflask import APIFlask, HTTPError
from flask import Response, current_app, jsonify, request
from flask_limiter import RateLimitExceeded
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import (
    BadRequest,
    InternalServerError,
    MethodNotAllowed,
    NotFound,
    RequestEntityTooLarge,
)

from huespin_server.body_limit import MAX_BODY_BYTES
from huespin_server.errors import STATUS_BY_ERROR_CODE, ErrorCode, MarketError
from huespin_server.schemas import ApiError


def build_error_response(code: ErrorCode, message: str) -> Response:
    response = jsonify(ApiError(code=code, message=message).model_dump())
    response.status_code = STATUS_BY_ERROR_CODE[code]
    return response


def format_field_name(location: str, field: str) -> str:
    """Convert APIFlask's name for an invalid field to the name that the client uses."""
    if location == "headers":
        return field.replace("_", "-").title()
    return "body" if field == "_schema" else field


def handle_market_error(error: MarketError) -> Response:
    return build_error_response(error.code, error.message)


def handle_validation_error(error: HTTPError) -> Response:
    messages = [
        f"{format_field_name(location, field)}: {reasons[0].removeprefix('Value error, ')}"
        for location, reasons_by_field in error.detail.items()
        for field, reasons in reasons_by_field.items()
    ]
    return build_error_response(ErrorCode.INVALID_REQUEST, "; ".join(messages))


def handle_malformed_body(_error: BadRequest) -> Response:
    return build_error_response(ErrorCode.INVALID_REQUEST, "body: must be valid JSON")


def handle_unknown_path(_error: NotFound) -> Response:
    return build_error_response(ErrorCode.NOT_FOUND, "path: no route or wheel has this path")


def handle_unsupported_method(error: MethodNotAllowed) -> Response:
    allowed_methods = ", ".join(sorted(error.valid_methods or []))
    response = build_error_response(
        ErrorCode.METHOD_NOT_ALLOWED,
        f"method: must be one of {allowed_methods}, got {request.method}",
    )
    response.headers["Allow"] = allowed_methods
    return response


def handle_oversized_body(_error: RequestEntityTooLarge) -> Response:
    return build_error_response(
        ErrorCode.BODY_TOO_LARGE, f"body: must have at most {MAX_BODY_BYTES} bytes"
    )


def handle_rate_limit(error: RateLimitExceeded) -> Response:
    return build_error_response(
        ErrorCode.RATE_LIMITED, f"writes from one address are limited to {error.description}"
    )


def handle_database_error(error: DBAPIError) -> Response:
    # PostgreSQL quotes the statement, and with it any search text, after the first line.
    summary = str(error.orig).partition("\n")[0]
    current_app.logger.error("Database error in %s: %s", request.endpoint, summary)
    if isinstance(error, OperationalError) or error.connection_invalidated:
        return build_error_response(ErrorCode.DATABASE_UNAVAILABLE, "the database is unavailable")
    return handle_internal_error(error)


def handle_pool_timeout(_error: PoolTimeoutError) -> Response:
    current_app.logger.error("Connection pool timeout in %s", request.endpoint)
    return build_error_response(ErrorCode.DATABASE_UNAVAILABLE, "the database is overloaded")


def handle_internal_error(_error: Exception) -> Response:
    return build_error_response(ErrorCode.INTERNAL_ERROR, "internal server error")


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(MarketError, handle_market_error)
    app.register_error_handler(HTTPError, handle_validation_error)
    app.register_error_handler(BadRequest, handle_malformed_body)
    app.register_error_handler(NotFound, handle_unknown_path)
    app.register_error_handler(MethodNotAllowed, handle_unsupported_method)
    app.register_error_handler(RequestEntityTooLarge, handle_oversized_body)
    app.register_error_handler(RateLimitExceeded, handle_rate_limit)
    app.register_error_handler(DBAPIError, handle_database_error)
    app.register_error_handler(PoolTimeoutError, handle_pool_timeout)
    app.register_error_handler(InternalServerError, handle_internal_error)
