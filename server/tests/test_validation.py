import json

import pytest

from tests.support import UNKNOWN_WHEEL_ID, build_content, get_error


def post_body(publisher, body):
    return publisher.send_request("POST", "/wheels", data=body, content_type="application/json")


def get_invalid_field(response):
    assert get_error(response) == (400, "invalid_request")
    return response.json["message"].partition(":")[0]


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("  Dinner ", "Dinner"),
        ("\ufeff\u3000Dinner\u00a0\ufeff ", "Dinner"),
        ("Cafe\u0301", "Caf\u00e9"),
        ("e\u0301" * 40, "\u00e9" * 40),
        (f" {'a' * 40} ", "a" * 40),
    ],
)
def test_stores_trimmed_nfc_text(owner, name, expected_name):
    assert owner.publish_wheel(build_content(name)).json["name"] == expected_name


@pytest.mark.parametrize(
    "text",
    ["🎨" * 24, "👩\u200d👩\u200d👧", "❤️", "🇯🇵", "1️⃣", "عشاء", "a  b", "<b>\"%s\\'; --"],
)
def test_returns_valid_text_unchanged(owner, text):
    wheel_id = owner.publish_wheel(build_content(text, [text, "Other"])).json["objectId"]

    wheel = owner.get_wheel(wheel_id).json

    assert (wheel["name"], wheel["options"][0]["label"]) == (text, text)


@pytest.mark.parametrize(
    "text",
    [
        *["", "   ", "\u200b", "\u3164 \u2060\ufe0f"],
        *["a\x00b", "a\tb", "a\n", "a\x7fb", "a\x85b", "a\u2028b", "a\ud800b"],
        *[None, 7, ["Dinner"]],
    ],
    ids=ascii,
)
class TestInvalidText:
    def test_rejects_the_name(self, owner, text):
        response = post_body(owner, json.dumps(build_content(text)))

        assert get_invalid_field(response) == "name"

    def test_rejects_the_label(self, owner, text):
        response = post_body(owner, json.dumps(build_content(labels=["Tacos", text])))

        assert get_invalid_field(response) == "options.1.label"


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (build_content("🎨" * 41), "name: must have at most 40 code points, got 41"),
        (
            build_content(labels=["a" * 25, "b"]),
            "options.0.label: must have at most 24 code points, got 25",
        ),
    ],
)
def test_rejects_text_over_its_maximum_length(owner, content, expected_message):
    response = owner.publish_wheel(content)

    assert response.json == {"code": "invalid_request", "message": expected_message}


def test_stores_colors_in_uppercase(owner):
    wheel = owner.publish_wheel(build_content(color_hex="#ff88aa")).json

    assert wheel["options"][0]["colorHex"] == "#FF88AA"


@pytest.mark.parametrize(
    "color_hex", ["FF8800", "#F80", "#FF8800AA", "#GG8800", "#FF8800\n", "#ﬀﬀﬀ", None]
)
def test_rejects_an_invalid_color(owner, color_hex):
    response = owner.publish_wheel(build_content(color_hex=color_hex))

    assert get_invalid_field(response) == "options.0.colorHex"


@pytest.mark.parametrize(
    ("option_count", "expected_status"), [(0, 400), (1, 400), (2, 201), (12, 201), (13, 400)]
)
def test_requires_2_to_12_options(owner, option_count, expected_status):
    response = owner.publish_wheel(build_content(labels=["Tacos"] * option_count))

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("field", "value"),
    [("addCount", 99), ("status", "removed"), ("publisherId", "other"), ("isOwner", True)],
)
def test_rejects_a_field_that_the_server_controls(owner, field, value):
    response = owner.publish_wheel({**build_content(), field: value})

    assert get_invalid_field(response) == field


def test_validates_an_update(owner, wheel_id):
    assert get_invalid_field(owner.update_wheel(wheel_id, build_content(" "))) == "name"


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"\xff", b'{"\\ud800": 1}', pytest.param(b"[" * 16_000, id="nested")],
)
def test_rejects_a_malformed_body(owner, body):
    assert get_invalid_field(post_body(owner, body)) == "body"


def test_accepts_a_body_of_16_kib(owner):
    assert post_body(owner, json.dumps(build_content()).ljust(16_384)).status_code == 201


def test_rejects_a_body_over_16_kib(owner):
    response = post_body(owner, json.dumps(build_content()).ljust(16_385))

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize("headers", [{}, {"X-Publisher-Id": ""}, {"X-Publisher-Id": "0" * 36}])
@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/wheels"),
        ("PUT", f"/wheels/{UNKNOWN_WHEEL_ID}"),
        ("DELETE", f"/wheels/{UNKNOWN_WHEEL_ID}"),
        ("POST", f"/wheels/{UNKNOWN_WHEEL_ID}/add"),
    ],
)
def test_a_write_requires_a_valid_publisher_id(client, method, path, headers):
    response = client.open(path, method=method, headers=headers, json=build_content())

    assert get_invalid_field(response) == "X-Publisher-Id"


@pytest.mark.parametrize("idempotency_key", ["", "a b", "é", "k" * 129])
def test_rejects_an_invalid_idempotency_key(owner, idempotency_key):
    response = owner.publish_wheel(idempotency_key=idempotency_key)

    assert get_invalid_field(response) == "Idempotency-Key"
