import pytest

from tests.contract.errors import get_field_errors
from tests.factories import (
    build_headers,
    create_event,
    create_response,
    generate_token,
    post_event,
    post_option,
    put_attendance,
    put_response,
)

MAX_LENGTHS = {"title": 60, "place": 120, "organizerName": 30, "name": 30, "label": 60, "note": 140}


def submit_text(client, field, text):
    """Send `text` to the route that takes `field`."""
    if field in {"title", "place", "organizerName"}:
        return post_event(client, generate_token(), **{field: text})
    event = create_event(client)
    if field == "name":
        return put_response(client, event, generate_token(), name=text)
    if field == "label":
        return post_option(client, event, event, text)
    return put_attendance(client, create_response(client, event), note=text)


def store_text(client, field, text):
    """Submit `text`, and return it as stored."""
    body = submit_text(client, field, text).raise_for_status().json()
    return body["options"][0]["label"] if field == "label" else body[field]


@pytest.mark.parametrize(("field", "max_length"), MAX_LENGTHS.items())
def test_text_of_max_length_in_code_points_is_accepted(client, field, max_length):
    assert store_text(client, field, "🍣" * max_length) == "🍣" * max_length


@pytest.mark.parametrize(("field", "max_length"), MAX_LENGTHS.items())
def test_text_over_max_length_returns_422(client, field, max_length):
    reply = submit_text(client, field, "🍣" * (max_length + 1))

    assert get_field_errors(reply) == {field: f"Up to {max_length} characters"}


@pytest.mark.parametrize("field", MAX_LENGTHS)
def test_text_is_trimmed_collapsed_and_composed(client, field):
    text = " Cafe\u0301,\r\n\t12\u00a0 Quay\u2028St\u3000"

    assert store_text(client, field, text) == "Caf\u00e9, 12 Quay St"


def test_length_is_counted_after_normalization(client):
    assert store_text(client, "name", "  " + "e\u0301" * 30) == "\u00e9" * 30


@pytest.mark.parametrize(
    ("field", "text"),
    [
        ("title", "<img src=x onerror=alert(1)>"),
        ("name", "{{7*7}}"),
        ("name", 'O\'Brien & "Jo"'),
        ("name", "李"),
        ("name", "محمد"),
        ("name", "अनुष्का"),
        ("name", "علی\u200cمحمد"),
        ("name", "👩\u200d👩\u200d👧"),
        ("name", "❤\ufe0f"),
        pytest.param("name", "\U0001fae9", id="emoji_from_unicode_16"),
    ],
)
def test_visible_text_is_stored_as_typed(client, field, text):
    assert store_text(client, field, text) == text


@pytest.mark.parametrize("field", sorted(MAX_LENGTHS.keys() - {"note"}))
def test_empty_required_text_returns_422(client, field):
    assert get_field_errors(submit_text(client, field, "")).keys() == {field}


@pytest.mark.parametrize(
    "text", [" \n", "\u200b", "\u200d \ufeff", "\ufe0f", "\u3164", "\u2800", "\u2065", "\U000e0000"]
)
def test_name_with_nothing_visible_returns_422(client, text):
    assert get_field_errors(submit_text(client, "name", text)) == {"name": "Enter your name"}


def test_note_with_nothing_visible_is_stored_empty(client):
    assert store_text(client, "note", " \u200b ") == ""


@pytest.mark.parametrize("character", ["\x00", "\x1b", "\x1f", "\x7f", "\x9f"])
def test_control_character_returns_422(client, character):
    assert get_field_errors(submit_text(client, "name", f"Sam{character}")).keys() == {"name"}


def test_lone_surrogate_returns_422(client):
    reply = client.put(
        f"{create_event(client).path}/responses",
        content=rb'{"name": "a\ud83c", "answers": {"2027-06-10": "yes"}}',
        headers=build_headers(generate_token()) | {"Content-Type": "application/json"},
    )

    assert get_field_errors(reply).keys() == {"name"}
