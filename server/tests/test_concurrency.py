from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def count_concurrent_statuses(request_count, send_request):
    """Send the requests at the same time, one per thread, and count the status codes."""
    barrier = Barrier(request_count)

    def get_status(_index):
        barrier.wait()
        return send_request().status_code

    with ThreadPoolExecutor(request_count) as executor:
        return Counter(executor.map(get_status, range(request_count)))


def test_40_concurrent_publishes_store_20_wheels(owner, execute_sql):
    statuses = count_concurrent_statuses(40, owner.publish_wheel)

    assert statuses == {201: 20, 429: 20}
    assert execute_sql("SELECT count(*) FROM wheels") == [(20,)]


def test_concurrent_retries_store_one_wheel(owner, execute_sql):
    statuses = count_concurrent_statuses(20, lambda: owner.publish_wheel(idempotency_key="key"))

    assert statuses == {201: 20}
    assert execute_sql("SELECT count(*) FROM wheels") == [(1,)]


def test_100_concurrent_adds_count_100(other_publisher, wheel_id, execute_sql):
    statuses = count_concurrent_statuses(100, lambda: other_publisher.add_wheel(wheel_id))

    assert statuses == {204: 100}
    assert execute_sql("SELECT add_count FROM wheels") == [(100,)]
