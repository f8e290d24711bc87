"""The production server, started with gunicorn.conf.py."""

import json
from uuid import uuid4

import pytest

from tests.support import build_content
from tools.gunicorn_process import run_gunicorn


def get_status(server, method, path, body=None, headers=None):
    with server.connect() as connection:
        connection.request(method, path, body, headers or {})
        with connection.getresponse() as response:
            return response.status


@pytest.fixture(scope="module")
def server(database_url, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("gunicorn") / "output.log"
    with run_gunicorn({"DATABASE_URL": database_url}, log_path) as server:
        yield server


@pytest.mark.parametrize(("byte_count", "expected_status"), [(16_384, 201), (16_385, 413)])
def test_limits_the_size_of_a_chunked_body(server, byte_count, expected_status):
    chunks = [json.dumps(build_content()).ljust(byte_count).encode()]

    status = get_status(server, "POST", "/wheels", chunks, {"X-Publisher-Id": str(uuid4())})

    assert status == expected_status


def test_logs_requests_without_private_data(database_url, tmp_path):
    log_path = tmp_path / "output.log"
    publisher_id = str(uuid4())

    with run_gunicorn({"DATABASE_URL": database_url}, log_path) as server:
        get_status(server, "GET", "/wheels?q=secret", headers={"X-Publisher-Id": publisher_id})
        get_status(server, "malformed", "/wheels?q=secret")

    log = log_path.read_text().replace(f"Listening at: http://127.0.0.1:{server.port}", "")
    assert "GET /wheels 200" in log
    assert "Invalid request" in log
    assert [value for value in ("secret", "127.0.0.1", publisher_id) if value in log] == []
