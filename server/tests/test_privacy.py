from hashlib import sha256

SELECT_ROWS = "SELECT wheels::text FROM wheels"


def test_stores_the_digest_instead_of_the_publisher_id(owner, wheel_id, execute_sql):
    ((row_text,),) = execute_sql(SELECT_ROWS)

    assert sha256(owner.id.encode()).hexdigest() in row_text
    assert owner.id not in row_text


def test_no_response_contains_the_publisher_id(owner, other_publisher, wheel_id):
    responses = [
        owner.publish_wheel(),
        owner.update_wheel(wheel_id),
        owner.get_wheel(wheel_id),
        owner.list_wheels(),
        other_publisher.unpublish_wheel(wheel_id),
        owner.send_request("POST", "/wheels", {"X-Publisher-Id": f"{owner.id}0"}),
    ]

    assert owner.id not in "".join(f"{response.headers}{response.text}" for response in responses)


def test_add_changes_nothing_but_the_count(other_publisher, wheel_id, execute_sql):
    original_rows = execute_sql(SELECT_ROWS)

    other_publisher.add_wheel(wheel_id)

    execute_sql("UPDATE wheels SET add_count = add_count - 1")
    assert execute_sql(SELECT_ROWS) == original_rows
