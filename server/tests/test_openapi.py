import pytest
import schemathesis
from hypothesis import HealthCheck, given, seed, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support import build_content

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
WHEEL_OPERATION_IDS = ["getWheel", "updateWheel", "unpublishWheel", "incrementAddCount"]
OPERATION_IDS = ["listWheels", "publishWheel", *WHEEL_OPERATION_IDS]
GENERATION_CASES = [
    (operation_id, mode)
    for operation_id in OPERATION_IDS
    for mode in GenerationMode
    # getWheel has no constraint that a request could violate.
    if (operation_id, mode) != ("getWheel", GenerationMode.NEGATIVE)
]


@pytest.fixture(scope="module")
def api_schema(app):
    return schemathesis.openapi.from_wsgi("/openapi.json", app)


@pytest.mark.parametrize(("operation_id", "mode"), GENERATION_CASES)
@seed(1)
@settings(max_examples=25, database=None, deadline=None, suppress_health_check=list(HealthCheck))
@given(data=strategies.data())
def test_responses_to_generated_requests_match_the_document(api_schema, operation_id, mode, data):
    operation = api_schema.find_operation_by_id(operation_id)
    case = data.draw(operation.as_strategy(generation_mode=mode))

    assert case.call_and_validate(checks=CHECKS).status_code < 500


def test_the_health_response_matches_the_document(api_schema):
    case = api_schema.find_operation_by_id("checkHealth").Case()

    assert case.call_and_validate(checks=CHECKS).status_code == 200


@pytest.mark.parametrize("operation_id", WHEEL_OPERATION_IDS)
def test_responses_for_an_existing_wheel_match_the_document(
    api_schema, owner, wheel_id, operation_id
):
    case = api_schema.find_operation_by_id(operation_id).Case(
        path_parameters={"wheel_id": wheel_id},
        headers={"X-Publisher-Id": owner.id},
        body=build_content(),
        media_type="application/json",
    )

    assert case.call_and_validate(checks=CHECKS).status_code in {200, 204}


def test_each_component_has_one_name(app):
    assert sorted(app.spec["components"]["schemas"]) == [
        "ApiError",
        "ErrorCode",
        "HealthStatus",
        "MarketOption",
        "MarketWheel",
        "WheelContent",
        "WheelPage",
    ]
