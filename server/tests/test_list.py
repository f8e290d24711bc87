import pytest

from tests.support import get_error, get_names


def test_an_empty_market_has_an_empty_page(client):
    assert client.get("/wheels").json == {"items": [], "total": 0}


def test_sorts_newest_first_by_default(owner):
    owner.publish_names("A", "B", "C")

    assert get_names(owner.list_wheels()) == ["C", "B", "A"]


def test_sorts_by_add_count_then_newest(owner):
    oldest_id, _, _ = owner.publish_names("A", "B", "C")
    owner.add_wheel(oldest_id)

    assert get_names(owner.list_wheels(sort="added")) == ["A", "C", "B"]


@pytest.mark.parametrize("sort", ["newest", "added"])
def test_breaks_ties_by_id_across_pages(owner, execute_sql, sort):
    wheel_ids = owner.publish_names(*"ABCDEF")
    execute_sql("UPDATE wheels SET created_at = '2020-01-01'")

    pages = [owner.list_wheels(sort=sort, skip=skip, limit=2).json for skip in (0, 2, 4)]

    listed_ids = [wheel["objectId"] for page in pages for wheel in page["items"]]
    assert listed_ids == sorted(wheel_ids, reverse=True)


def test_a_page_has_20_wheels_by_default(owner, other_publisher):
    owner.publish_names(*["Dinner"] * 20)
    other_publisher.publish_wheel()

    page = owner.list_wheels().json

    assert (len(page["items"]), page["total"]) == (20, 21)


@pytest.mark.parametrize(
    ("skip", "expected_names"),
    [(0, ["C", "B"]), (1, ["B", "A"]), (2, ["A"]), (3, []), (100_000, [])],
)
def test_every_page_has_the_exact_total(owner, skip, expected_names):
    owner.publish_names("A", "B", "C")

    response = owner.list_wheels(skip=skip, limit=2)

    assert (get_names(response), response.json["total"]) == (expected_names, 3)


@pytest.mark.parametrize("search_text", ["", "di", "dinner"])
def test_omits_removed_wheels(owner, search_text):
    _, removed_id = owner.publish_names("Dinner A", "Dinner B")
    owner.unpublish_wheel(removed_id)

    response = owner.list_wheels(q=search_text, limit=1)

    assert (get_names(response), response.json["total"]) == (["Dinner A"], 1)


def test_marks_only_the_wheels_of_the_caller(owner, other_publisher):
    owner.publish_wheel()
    other_publisher.publish_wheel()

    assert [wheel["isOwner"] for wheel in owner.list_wheels().json["items"]] == [False, True]


@pytest.mark.parametrize(
    "query", [{"limit": 1}, {"limit": 50}, {"q": "🎨" * 100}, {"q": f" {'a' * 100}\n"}]
)
def test_accepts_a_parameter_at_its_bound(owner, query):
    assert owner.list_wheels(**query).status_code == 200


@pytest.mark.parametrize(
    ("parameter", "value"),
    [
        ("sort", "oldest"),
        ("skip", -1),
        ("skip", 100_001),
        ("skip", "1.5"),
        ("limit", 0),
        ("limit", 51),
        ("limit", "all"),
        ("q", "a" * 101),
        ("q", "a\x00b"),
    ],
)
def test_rejects_an_invalid_parameter_by_name(owner, parameter, value):
    response = owner.list_wheels(**{parameter: value})

    assert get_error(response) == (400, "invalid_request")
    assert response.json["message"].startswith(f"{parameter}: ")
