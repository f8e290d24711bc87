"""The example texts are model-labelled."""

import pytest

from huespin_server.services.word_filter import contains_blocked_word
from tests.support import build_content, get_error, get_names

BLOCKED_TEXTS = [
    *["shit", "Holy SHIT!", "you.shit", "shit's", "shit_list", "🍕shit🍕", "寿司shit"],
    *["fück", "shi\u0301t", "ｓｈｉｔ", "𝐬𝐡𝐢𝐭", "sh\u200bit", "s\u00adh\u200di\u2060t"],
    *["sh1t", "5h17", "wh0re", "b17ch", "s1ut", "a55", "p3n1s", "shit123", "fuuuck"],
    *["white power", "White-Power", "Moby Dick shit", "dick"],
]
ALLOWED_TEXTS = [
    *["Nude", "Cocktail", "Chicken breast", "Pork butt", "Pot pie", "Shiitake", "Grape"],
    *["Scunthorpe", "Gay pride", "Chicken breasts", "Rice balls", "Bloody Mary", "Coq au vin"],
    *["Jelly donut", "Spotted dick", "Cock-a-leekie", "Café negro", "Sex on the Beach"],
    *["Van Dyke brown", "Pussy willow", "Maine Coon", "Moby-Dick", "Cornhole", "Hell's Kitchen"],
    *["Who're we?", "Niger", "Shiite", "Assassin", "Cumin", "Smørrebrød", "Pen is blue"],
    *["Hooker’s green", "Tit for tat", "Negroni", "Rapeseed", "Crappie", "Phuket", "Assam"],
    *["Room 455", "Plank 45s", "#A55A55", "Size S/M", "сок", "今日のごはん", "🍕"],
]


@pytest.mark.parametrize("text", BLOCKED_TEXTS)
def test_detects_a_blocked_word(text):
    assert contains_blocked_word(text)


@pytest.mark.parametrize("text", ALLOWED_TEXTS)
def test_allows_harmless_text(text):
    assert not contains_blocked_word(text)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (build_content("Shit"), "name: contains a blocked word"),
        (build_content(labels=["Tacos", "Shit"]), "options.1.label: contains a blocked word"),
    ],
)
def test_the_error_names_the_field(owner, content, expected_message):
    response = owner.publish_wheel(content)

    assert response.json == {"code": "content_rejected", "message": expected_message}


def test_a_rejected_publish_stores_nothing(owner):
    response = owner.publish_wheel(build_content("Shit"))

    assert get_error(response) == (422, "content_rejected")
    assert get_names(owner.list_wheels()) == []


def test_a_rejected_update_keeps_the_content(owner, wheel_id):
    response = owner.update_wheel(wheel_id, build_content("Shit"))

    assert get_error(response) == (422, "content_rejected")
    assert get_names(owner.list_wheels()) == ["Dinner"]


def test_a_phrase_does_not_span_two_labels(owner):
    assert owner.publish_wheel(build_content(labels=["White", "Power"])).status_code == 201
