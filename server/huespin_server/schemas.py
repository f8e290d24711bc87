"""Request and response schemas. They validate input and generate the OpenAPI document."""

import re
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, SkipValidation, with_config
from pydantic.alias_generators import to_camel
from typing_extensions import TypedDict

from huespin_server.errors import ErrorCode
from huespin_server.text import is_blank, normalize_text, replace_line_breaks

MAX_NAME_LENGTH = 40
MAX_LABEL_LENGTH = 24
MIN_OPTION_COUNT = 2
MAX_OPTION_COUNT = 12
MAX_QUERY_LENGTH = 100
MAX_SKIP = 100_000
DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50
UUID_PATTERN = "^[0-9A-Fa-f]{8}(-[0-9A-Fa-f]{4}){3}-[0-9A-Fa-f]{12}$"

WheelStatus = Literal["published", "removed"]
SortOrder = Literal["newest", "added"]


def validate_required_text(text: str, max_length: int) -> str:
    normalized = normalize_text(text, max_length)
    if is_blank(normalized):
        raise ValueError("must not be blank")
    return normalized


def validate_search_text(text: str) -> str:
    return normalize_text(replace_line_breaks(text), MAX_QUERY_LENGTH)


def validate_publisher_id(publisher_id: str) -> str:
    if not re.fullmatch(UUID_PATTERN, publisher_id):
        # The value is left out of the message because it is a credential.
        raise ValueError("must be a UUID")
    return publisher_id


# Text lengths apply after normalization, so the validators enforce them and `json_schema_extra`
# only documents them.
WheelName = Annotated[
    str,
    AfterValidator(lambda name: validate_required_text(name, MAX_NAME_LENGTH)),
    Field(json_schema_extra={"minLength": 1, "maxLength": MAX_NAME_LENGTH}),
]
OptionLabel = Annotated[
    str,
    AfterValidator(lambda label: validate_required_text(label, MAX_LABEL_LENGTH)),
    Field(json_schema_extra={"minLength": 1, "maxLength": MAX_LABEL_LENGTH}),
]
SearchText = Annotated[
    str,
    AfterValidator(validate_search_text),
    Field(json_schema_extra={"maxLength": MAX_QUERY_LENGTH}),
]
PublisherId = Annotated[
    str, AfterValidator(validate_publisher_id), Field(json_schema_extra={"pattern": UUID_PATTERN})
]
ColorHex = Annotated[str, Field(pattern="^#[0-9A-Fa-f]{6}$"), AfterValidator(str.upper)]
IdempotencyKey = Annotated[str, Field(pattern="^[!-~]{1,128}$")]


@with_config(extra="forbid")
class MarketOption(TypedDict):
    """One segment of a wheel."""

    label: OptionLabel
    colorHex: ColorHex


class WheelContent(BaseModel):
    """The part of a wheel that its publisher sets."""

    model_config = ConfigDict(extra="forbid")

    name: WheelName
    options: list[MarketOption] = Field(min_length=MIN_OPTION_COUNT, max_length=MAX_OPTION_COUNT)


class WheelQuery(BaseModel):
    q: SearchText = Field(default="", description="Substring of the wheel name.")
    sort: SortOrder = "newest"
    skip: int = Field(default=0, ge=0, le=MAX_SKIP)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class ReadHeaders(BaseModel):
    x_publisher_id: str = Field(default="", description="Determines `isOwner` in the response.")


class WriteHeaders(BaseModel):
    x_publisher_id: PublisherId = Field(description="The caller's secret, random UUID.")


class PublishHeaders(WriteHeaders):
    idempotency_key: IdempotencyKey | None = Field(
        default=None,
        description="If the caller has a published wheel with this key, the request updates it.",
    )


class MarketWheel(BaseModel):
    """A wheel in the market."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)

    object_id: UUID
    # Stored content was validated when it was published.
    name: SkipValidation[WheelName]
    options: SkipValidation[list[MarketOption]]
    option_count: int
    add_count: int
    is_owner: bool = Field(description="Whether the caller published the wheel.")
    status: WheelStatus
    created_at: datetime


class WheelPage(BaseModel):
    """One page of a list of wheels."""

    items: list[MarketWheel]
    total: int = Field(description="Number of matching wheels on all pages.")


class HealthStatus(BaseModel):
    """The server can reach its database."""

    status: Literal["ok"]


class ApiError(BaseModel):
    """The body of every error response."""

    code: ErrorCode
    message: str = Field(description="Explanation for developers, not for display.")
