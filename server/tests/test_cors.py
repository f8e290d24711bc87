import pytest

ALLOW_ORIGIN = "Access-Control-Allow-Origin"


@pytest.fixture
def cors_client(create_configured_app):
    return create_configured_app(cors_origins=["https://app.test"]).test_client()


def test_cors_is_off_by_default(client):
    assert ALLOW_ORIGIN not in client.get("/wheels", headers={"Origin": "https://app.test"}).headers


@pytest.mark.parametrize("path", ["/wheels", "/wheels?limit=0", "/unknown"])
def test_a_configured_origin_can_read_results_and_errors(cors_client, path):
    response = cors_client.get(path, headers={"Origin": "https://app.test"})

    assert response.headers[ALLOW_ORIGIN] == "https://app.test"


@pytest.mark.parametrize("origin", ["https://other.test", "https://app.test.other.test"])
def test_another_origin_is_not_allowed(cors_client, origin):
    assert ALLOW_ORIGIN not in cors_client.get("/wheels", headers={"Origin": origin}).headers


def test_a_preflight_allows_the_headers_of_the_app(cors_client):
    headers = {
        "Origin": "https://app.test",
        "Access-Control-Request-Method": "POST",
        "Access-Control-Request-Headers": "idempotency-key, x-publisher-id",
    }

    response = cors_client.options("/wheels", headers=headers)

    assert response.headers["Access-Control-Allow-Headers"] == "idempotency-key, x-publisher-id"
