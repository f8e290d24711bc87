"""The routes that address one wheel: get, update, unpublish and add."""

import pytest

from tests.support import UNKNOWN_WHEEL_ID, Publisher, build_content, get_error, get_names

OPERATIONS = [
    Publisher.get_wheel,
    Publisher.update_wheel,
    Publisher.unpublish_wheel,
    Publisher.add_wheel,
]


@pytest.mark.parametrize("operation", OPERATIONS)
@pytest.mark.parametrize("unknown_id", [UNKNOWN_WHEEL_ID, "not-a-uuid", "%00"])
def test_an_unknown_wheel_is_not_found(owner, operation, unknown_id):
    assert get_error(operation(owner, unknown_id)) == (404, "not_found")


@pytest.mark.parametrize("operation", OPERATIONS)
def test_a_removed_wheel_is_not_found(owner, other_publisher, wheel_id, operation):
    owner.unpublish_wheel(wheel_id)

    assert get_error(operation(other_publisher, wheel_id)) == (404, "not_found")


@pytest.mark.parametrize("operation", [Publisher.update_wheel, Publisher.unpublish_wheel])
def test_another_publisher_cannot_change_a_wheel(owner, other_publisher, operation):
    (wheel_id,) = owner.publish_names("Original")

    response = operation(other_publisher, wheel_id)

    assert get_error(response) == (403, "not_owner")
    assert get_names(owner.list_wheels()) == ["Original"]


@pytest.mark.parametrize("headers", [{}, {"X-Publisher-Id": "malformed é"}])
def test_a_read_without_a_valid_publisher_id_is_anonymous(client, wheel_id, headers):
    assert client.get(f"/wheels/{wheel_id}", headers=headers).json["isOwner"] is False


def test_the_publisher_id_is_case_insensitive(client, owner, wheel_id):
    response = client.get(f"/wheels/{wheel_id}", headers={"X-Publisher-Id": owner.id.upper()})

    assert response.json["isOwner"] is True


def test_update_changes_only_the_content(owner, other_publisher, wheel_id):
    other_publisher.add_wheel(wheel_id)
    original = owner.get_wheel(wheel_id).json

    owner.update_wheel(wheel_id, build_content("Lunch", ["Soup"] * 3, "#112233"))

    assert owner.get_wheel(wheel_id).json == {
        **original,
        "name": "Lunch",
        "options": [{"label": "Soup", "colorHex": "#112233"}] * 3,
        "optionCount": 3,
        "addCount": 1,
    }


def test_update_returns_the_updated_wheel(owner, wheel_id):
    response = owner.update_wheel(wheel_id, build_content("Lunch"))

    assert (response.status_code, response.json["name"]) == (200, "Lunch")


def test_update_does_not_restore_a_removed_wheel(owner, wheel_id):
    owner.unpublish_wheel(wheel_id)

    assert get_error(owner.update_wheel(wheel_id)) == (404, "not_found")


def test_unpublish_sets_the_status_to_removed(owner, wheel_id, execute_sql):
    response = owner.unpublish_wheel(wheel_id)

    assert (response.status_code, response.data) == (204, b"")
    assert execute_sql("SELECT status FROM wheels") == [("removed",)]


def test_the_owner_can_repeat_unpublish(owner, wheel_id):
    owner.unpublish_wheel(wheel_id)

    assert owner.unpublish_wheel(wheel_id).status_code == 204


def test_add_increments_the_count_of_one_wheel(owner, other_publisher, execute_sql):
    dinner_id, _ = owner.publish_names("Dinner", "Lunch")

    response = other_publisher.add_wheel(dinner_id)

    assert (response.status_code, response.data) == (204, b"")
    assert execute_sql("SELECT name, add_count FROM wheels ORDER BY name") == [
        ("Dinner", 1),
        ("Lunch", 0),
    ]
