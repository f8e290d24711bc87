"""The six market routes."""

from datetime import UTC
from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from huespin_server.errors import ErrorCode
from huespin_server.models import Wheel
from huespin_server.openapi import describe_errors
from huespin_server.schemas import (
    MarketWheel,
    PublishHeaders,
    ReadHeaders,
    WheelContent,
    WheelPage,
    WheelQuery,
    WriteHeaders,
)
from huespin_server.services import catalog, publishing, search
from huespin_server.services.publishing import hash_publisher_id

WRITE_ERRORS = (ErrorCode.INVALID_REQUEST, ErrorCode.RATE_LIMITED)
CONTENT_ERRORS = (ErrorCode.BODY_TOO_LARGE, ErrorCode.CONTENT_REJECTED)
OWNERSHIP_ERRORS = (ErrorCode.NOT_FOUND, ErrorCode.NOT_OWNER)

blueprint = APIBlueprint("wheels", __name__)


def serialize_wheel(wheel: Wheel | search.WheelRow, caller_digest: bytes) -> MarketWheel:
    return MarketWheel(
        object_id=wheel.id,
        name=wheel.name,
        options=wheel.options,
        option_count=len(wheel.options),
        add_count=wheel.add_count,
        is_owner=wheel.publisher_digest == caller_digest,
        status=wheel.status,
        created_at=wheel.created_at.astimezone(UTC),
    )


@blueprint.get("/wheels")
@blueprint.input(ReadHeaders, location="headers", arg_name="headers")
@blueprint.input(WheelQuery, location="query", arg_name="query")
@blueprint.output(WheelPage)
@blueprint.doc(operation_id="listWheels", responses=describe_errors(ErrorCode.INVALID_REQUEST))
def list_wheels(headers: ReadHeaders, query: WheelQuery) -> WheelPage:
    """List or search the published wheels."""
    caller_digest = hash_publisher_id(headers.x_publisher_id)
    wheels, total = search.search_wheels(query)
    return WheelPage(items=[serialize_wheel(wheel, caller_digest) for wheel in wheels], total=total)


@blueprint.get("/wheels/<uuid:wheel_id>")
@blueprint.input(ReadHeaders, location="headers", arg_name="headers")
@blueprint.output(MarketWheel)
@blueprint.doc(operation_id="getWheel", responses=describe_errors(ErrorCode.NOT_FOUND))
def get_wheel(wheel_id: UUID, headers: ReadHeaders) -> MarketWheel:
    """Get one published wheel."""
    caller_digest = hash_publisher_id(headers.x_publisher_id)
    return serialize_wheel(catalog.get_published_wheel(wheel_id), caller_digest)


@blueprint.post("/wheels")
@blueprint.input(PublishHeaders, location="headers", arg_name="headers")
@blueprint.input(WheelContent, arg_name="content")
@blueprint.output(MarketWheel, status_code=201)
@blueprint.doc(
    operation_id="publishWheel",
    responses=describe_errors(*WRITE_ERRORS, *CONTENT_ERRORS, ErrorCode.PUBLISH_LIMIT_REACHED),
)
def publish_wheel(headers: PublishHeaders, content: WheelContent) -> MarketWheel:
    """Publish a wheel."""
    caller_digest = hash_publisher_id(headers.x_publisher_id)
    wheel = publishing.publish_wheel(caller_digest, content, headers.idempotency_key)
    return serialize_wheel(wheel, caller_digest)


@blueprint.put("/wheels/<uuid:wheel_id>")
@blueprint.input(WriteHeaders, location="headers", arg_name="headers")
@blueprint.input(WheelContent, arg_name="content")
@blueprint.output(MarketWheel)
@blueprint.doc(
    operation_id="updateWheel",
    responses=describe_errors(*WRITE_ERRORS, *CONTENT_ERRORS, *OWNERSHIP_ERRORS),
)
def update_wheel(wheel_id: UUID, headers: WriteHeaders, content: WheelContent) -> MarketWheel:
    """Replace the name and options of the caller's wheel."""
    caller_digest = hash_publisher_id(headers.x_publisher_id)
    wheel = publishing.update_wheel(wheel_id, caller_digest, content)
    return serialize_wheel(wheel, caller_digest)


@blueprint.delete("/wheels/<uuid:wheel_id>")
@blueprint.input(WriteHeaders, location="headers", arg_name="headers")
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(
    operation_id="unpublishWheel", responses=describe_errors(*WRITE_ERRORS, *OWNERSHIP_ERRORS)
)
def unpublish_wheel(wheel_id: UUID, headers: WriteHeaders) -> str:
    """Remove the caller's wheel from the market."""
    publishing.unpublish_wheel(wheel_id, hash_publisher_id(headers.x_publisher_id))
    return ""


@blueprint.post("/wheels/<uuid:wheel_id>/add")
@blueprint.input(WriteHeaders, location="headers", arg_name="_headers")
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(
    operation_id="incrementAddCount", responses=describe_errors(*WRITE_ERRORS, ErrorCode.NOT_FOUND)
)
def increment_add_count(wheel_id: UUID, _headers: WriteHeaders) -> str:
    """Increment a wheel's add count, without recording the caller."""
    catalog.increment_add_count(wheel_id)
    return ""
