from contextlib import contextmanager
from unittest.mock import Mock

import pytest
from sqlalchemy import make_url, text
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from huespin_server.services import search
from tests.support import Publisher, get_error, get_names
from tools.databases import connect_to_instance


@contextmanager
def refuse_connections(database_url):
    """Close every connection to the test database, and refuse new ones until exit."""
    name = make_url(database_url).database
    terminate_connections = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = :name"
    )
    with connect_to_instance(database_url) as connection:
        connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false"))
        try:
            connection.execute(terminate_connections, {"name": name})
            yield
        finally:
            connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true"))


@pytest.fixture
def missing_column(execute_sql):
    execute_sql("ALTER TABLE wheels RENAME search_name TO renamed")
    yield
    execute_sql("ALTER TABLE wheels RENAME renamed TO search_name")


def test_health_succeeds_with_a_database(client):
    response = client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


def test_health_fails_without_a_database(client, database_url):
    with refuse_connections(database_url):
        assert get_error(client.get("/health")) == (503, "database_unavailable")


@pytest.mark.parametrize("operation", [Publisher.list_wheels, Publisher.publish_wheel])
def test_a_request_fails_without_a_database(owner, database_url, operation):
    with refuse_connections(database_url):
        assert get_error(operation(owner)) == (503, "database_unavailable")


@pytest.mark.parametrize("failed_request_count", [0, 1])
def test_the_first_request_after_an_outage_succeeds(owner, database_url, failed_request_count):
    owner.publish_names("Dinner")
    with refuse_connections(database_url):
        for _ in range(failed_request_count):
            owner.list_wheels()

    assert get_names(owner.list_wheels()) == ["Dinner"]


def test_a_pool_timeout_counts_as_an_unavailable_database(owner, monkeypatch):
    monkeypatch.setattr(search, "search_wheels", Mock(side_effect=PoolTimeoutError()))

    assert get_error(owner.list_wheels()) == (503, "database_unavailable")


def test_an_unexpected_exception_reveals_no_details(owner, monkeypatch):
    monkeypatch.setattr(search, "search_wheels", Mock(side_effect=KeyError("detail")))

    response = owner.list_wheels()

    assert response.status_code == 500
    assert response.json == {"code": "internal_error", "message": "internal server error"}


def test_a_failed_statement_is_an_internal_error(owner, missing_column):
    assert get_error(owner.list_wheels()) == (500, "internal_error")


def test_a_failed_statement_is_logged_without_the_search_text(owner, missing_column, caplog):
    owner.list_wheels(q="secret")

    assert caplog.messages == [
        "Database error in wheels.list_wheels: column wheels.search_name does not exist"
    ]


def test_an_unknown_path_is_not_found(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_an_unsupported_method_lists_the_allowed_methods(client):
    response = client.patch("/wheels")

    assert get_error(response) == (405, "method_not_allowed")
    assert response.headers["Allow"] == "GET, HEAD, OPTIONS, POST"
