from datetime import datetime, timedelta
from unittest.mock import ANY

import pytest

from tests.support import build_content, get_error, get_names


@pytest.fixture
def twenty_wheel_ids(owner):
    return [
        owner.publish_wheel(idempotency_key=f"key-{index}").json["objectId"] for index in range(20)
    ]


def test_returns_the_published_wheel(owner):
    response = owner.publish_wheel(build_content("Dinner", ["Tacos", "Ramen"], "#FF8800"))

    assert response.status_code == 201
    assert response.json == {
        "objectId": ANY,
        "name": "Dinner",
        "options": [
            {"label": "Tacos", "colorHex": "#FF8800"},
            {"label": "Ramen", "colorHex": "#FF8800"},
        ],
        "optionCount": 2,
        "addCount": 0,
        "isOwner": True,
        "status": "published",
        "createdAt": ANY,
    }


def test_another_publisher_gets_the_same_wheel_without_owning_it(owner, other_publisher):
    published = owner.publish_wheel().json

    assert other_publisher.get_wheel(published["objectId"]).json == {**published, "isOwner": False}


def test_created_at_is_utc_in_any_database_time_zone(create_configured_app, wheel_id, monkeypatch):
    monkeypatch.setenv("PGTZ", "Asia/Tokyo")

    wheel = create_configured_app().test_client().get(f"/wheels/{wheel_id}").json

    assert datetime.fromisoformat(wheel["createdAt"]).utcoffset() == timedelta(0)


def test_rejects_the_21st_wheel(owner, twenty_wheel_ids):
    assert get_error(owner.publish_wheel()) == (429, "publish_limit_reached")
    assert owner.list_wheels().json["total"] == 20


def test_the_limit_is_per_publisher(other_publisher, twenty_wheel_ids):
    assert other_publisher.publish_wheel().status_code == 201


def test_a_removed_wheel_does_not_count_toward_the_limit(owner, twenty_wheel_ids):
    owner.unpublish_wheel(twenty_wheel_ids[0])

    assert owner.publish_wheel().status_code == 201


def test_a_retry_succeeds_at_the_limit(owner, twenty_wheel_ids):
    response = owner.publish_wheel(idempotency_key="key-19")

    assert (response.status_code, response.json["objectId"]) == (201, twenty_wheel_ids[19])


def test_a_retry_leaves_one_wheel_with_the_latest_content(owner):
    owner.publish_wheel(build_content("First"), idempotency_key="key")
    owner.publish_wheel(build_content("Second"), idempotency_key="key")

    assert get_names(owner.list_wheels()) == ["Second"]


def test_a_retry_keeps_the_add_count(owner, other_publisher):
    other_publisher.add_wheel(owner.publish_wheel(idempotency_key="key").json["objectId"])

    assert owner.publish_wheel(idempotency_key="key").json["addCount"] == 1


def test_an_idempotency_key_is_scoped_to_its_publisher(owner, other_publisher):
    owner.publish_wheel(build_content("First"), idempotency_key="key")
    other_publisher.publish_wheel(build_content("Second"), idempotency_key="key")

    assert get_names(owner.list_wheels()) == ["Second", "First"]


def test_the_key_of_a_removed_wheel_creates_a_new_wheel(owner, execute_sql):
    owner.unpublish_wheel(owner.publish_wheel(idempotency_key="key").json["objectId"])

    owner.publish_wheel(idempotency_key="key")

    assert execute_sql("SELECT status FROM wheels ORDER BY created_at") == [
        ("removed",),
        ("published",),
    ]


def test_each_request_without_a_key_creates_a_wheel(owner):
    owner.publish_names("Dinner", "Dinner")

    assert get_names(owner.list_wheels()) == ["Dinner", "Dinner"]
