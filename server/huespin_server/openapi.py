"""Configuration of the OpenAPI document that APIFlask generates from the routes."""

from collections import defaultdict
from typing import Any

from apiflask import APIFlask
from pydantic.json_schema import models_json_schema

from huespin_server.errors import STATUS_BY_ERROR_CODE, ErrorCode
from huespin_server.schemas import ApiError, HealthStatus, MarketWheel, WheelContent, WheelPage

COMPONENT_MODELS = (ApiError, HealthStatus, MarketWheel, WheelContent, WheelPage)
COMMON_ERROR_CODES = (ErrorCode.INTERNAL_ERROR, ErrorCode.DATABASE_UNAVAILABLE)


def describe_errors(*codes: ErrorCode) -> dict[Any, Any]:
    """Return the OpenAPI responses for `codes` and for the errors that every route has."""
    codes_by_status: dict[int, list[ErrorCode]] = defaultdict(list)
    for code in (*codes, *COMMON_ERROR_CODES):
        codes_by_status[STATUS_BY_ERROR_CODE[code]].append(code)
    return {
        status: {
            "description": " or ".join(codes_by_status[status]),
            "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ApiError"}}},
        }
        for status in sorted(codes_by_status)
    }


def complete_document(document: Any) -> Any:
    # APIFlask repeats a nested model under each parent ("WheelPage.MarketOption"). Generating
    # the components together gives each model one name.
    _, json_schema = models_json_schema(
        [(model, "validation") for model in COMPONENT_MODELS],
        ref_template="#/components/schemas/{model}",
    )
    document["components"]["schemas"] = json_schema["$defs"]

    for operations in document["paths"].values():
        for operation in operations.values():
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
    return document


def init_openapi(app: APIFlask) -> None:
    # The automatic error responses describe APIFlask's own error body, not ApiError.
    app.config["AUTO_VALIDATION_ERROR_RESPONSE"] = False
    app.config["AUTO_404_RESPONSE"] = False
    app.config["AUTO_SERVERS"] = False
    app.spec_processor(complete_document)
