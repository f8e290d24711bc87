import logging

import pytest

from tests.support import Publisher, build_content, get_error


def publish_from(app, address, headers=None):
    """Publish with a new publisher ID from the client address `address`."""
    return Publisher(app).send_request(
        "POST", "/wheels", headers, json=build_content(), environ_base={"REMOTE_ADDR": address}
    )


@pytest.fixture
def limited_app(create_configured_app):
    return create_configured_app(write_rate_limit="1/hour")


def test_a_new_publisher_id_does_not_reset_the_limit(limited_app):
    publish_from(limited_app, "192.0.2.1")

    assert get_error(publish_from(limited_app, "192.0.2.1")) == (429, "rate_limited")


def test_a_refused_write_has_a_retry_after_header(limited_app):
    publish_from(limited_app, "192.0.2.1")

    assert publish_from(limited_app, "192.0.2.1").headers["Retry-After"].isdecimal()


def test_each_address_has_its_own_limit(limited_app):
    publish_from(limited_app, "192.0.2.1")

    assert publish_from(limited_app, "192.0.2.2").status_code == 201


@pytest.mark.parametrize(
    "operation", [Publisher.update_wheel, Publisher.unpublish_wheel, Publisher.add_wheel]
)
def test_all_writes_share_one_limit(limited_app, operation):
    publisher = Publisher(limited_app)
    (wheel_id,) = publisher.publish_names("Dinner")

    assert get_error(operation(publisher, wheel_id)) == (429, "rate_limited")


@pytest.mark.parametrize("method", ["GET", "HEAD", "OPTIONS"])
def test_reads_are_not_limited(limited_app, method):
    publisher = Publisher(limited_app)
    publisher.publish_wheel()

    assert publisher.send_request(method, "/wheels").status_code == 200


@pytest.mark.parametrize(
    ("trusted_proxy_count", "forwarded_for", "expected_status"),
    [(0, "192.0.2.2", 429), (1, "192.0.2.2", 201), (1, "192.0.2.2, 192.0.2.1", 429)],
)
def test_only_a_trusted_proxy_sets_the_client_address(
    create_configured_app, trusted_proxy_count, forwarded_for, expected_status
):
    app = create_configured_app(write_rate_limit="1/hour", trusted_proxy_count=trusted_proxy_count)
    publish_from(app, "198.51.100.1", {"X-Forwarded-For": "192.0.2.1"})

    response = publish_from(app, "198.51.100.1", {"X-Forwarded-For": forwarded_for})

    assert response.status_code == expected_status


def test_the_address_of_a_refused_client_is_not_logged(limited_app, caplog):
    caplog.set_level(logging.INFO)
    publish_from(limited_app, "192.0.2.1")

    assert publish_from(limited_app, "192.0.2.1").status_code == 429
    assert "192.0.2.1" not in caplog.text
