import pytest

from tests.support import build_content, get_names


@pytest.mark.parametrize(
    ("search_text", "name"),
    [
        ("inn", "Dinner"),
        ("nn", "Dinner"),
        ("DINNER", "Dinner"),
        ("cafe", "Café"),
        ("CAFÉ", "Cafe"),
        ("cafe\u0301", "Café"),
        ("ｃａｆｅ", "Café"),
        ("strasse", "Straße"),
        ("smorrebrod", "Smørrebrød"),
        ("istanbul", "İstanbul"),
        ("ужин", "УЖИН"),
        ("what’s", "What's next"),
        ("ごはん", "今日のごはん"),
        ("今", "今日のごはん"),
        ("ﾊﾟﾝ", "パン"),
        ("🍕", "Pizza 🍕"),
        ("✈", "Trip ✈️"),
        ("movie night", "Movie   Night"),
    ],
)
def test_finds_a_substring_of_the_name(owner, search_text, name):
    owner.publish_names(name, "Other")

    assert get_names(owner.list_wheels(q=search_text)) == [name]


@pytest.mark.parametrize(
    "search_text",
    ["  movie night ", "movie\tnight", "movie\r\nnight\n", "\ufeffmovie\u00a0night\u3000"],
)
def test_pasted_text_finds_the_same_wheel(owner, search_text):
    owner.publish_names("Movie Night", "Other")

    assert get_names(owner.list_wheels(q=search_text)) == ["Movie Night"]


@pytest.mark.parametrize("search_text", ["", "   ", "\t\n", "\u200b"])
def test_a_blank_query_lists_every_wheel(owner, search_text):
    owner.publish_names("A", "B")

    assert get_names(owner.list_wheels(q=search_text)) == ["B", "A"]


@pytest.mark.parametrize("prefix", ["", "abc"])
@pytest.mark.parametrize(
    ("character", "expected_name"),
    [("%", "abc%"), ("％", "abc%"), ("_", "abc_"), ("\\", "abc\\"), ("'", "abc'")],
)
def test_sql_metacharacters_are_literal(owner, prefix, character, expected_name):
    owner.publish_names("abc%", "abc_", "abc\\", "abc'", "abcd")

    assert get_names(owner.list_wheels(q=prefix + character)) == [expected_name]


@pytest.mark.parametrize(
    ("search_text", "name"), [("ハ", "パン"), ("かき", "かぎ"), ("하", "한식")]
)
def test_distinguishes_japanese_and_korean_syllables(owner, search_text, name):
    owner.publish_names(name)

    assert get_names(owner.list_wheels(q=search_text)) == []


def test_does_not_search_labels(owner):
    owner.publish_wheel(build_content("Dinner", ["Tacos", "Ramen"]))

    assert owner.list_wheels(q="tacos").json == {"items": [], "total": 0}


@pytest.mark.parametrize("search_text", ["te", "tea"])
def test_the_total_counts_the_matches_on_all_pages(owner, search_text):
    owner.publish_names("Green tea", "Black tea", "Mint tea", "Coffee")

    assert owner.list_wheels(q=search_text, limit=2).json["total"] == 3


def test_finds_an_updated_wheel_by_its_new_name(owner, wheel_id):
    owner.update_wheel(wheel_id, build_content("Lunch"))

    assert get_names(owner.list_wheels(q="lunch")) == ["Lunch"]
