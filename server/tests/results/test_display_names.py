import pytest

from tests.factories import (
    create_event,
    create_response,
    delete_response,
    put_response,
    read_results,
)


def read_display_names(client, event):
    return [row["displayName"] for row in read_results(client, event)["responses"]]


@pytest.mark.parametrize(
    ("names", "expected_display_names"),
    [
        (["Zoe", "Sam", "Ali"], ["Zoe", "Sam", "Ali"]),
        (["Sam", "Jo", "sam", "SAM"], ["Sam", "Jo", "sam (2)", "SAM (3)"]),
        (["Strauß", "STRAUSS"], ["Strauß", "STRAUSS (2)"]),
        (["Zo\u00eb", "Zoe\u0308"], ["Zoë", "Zoë (2)"]),
        (["Sam", "\u202aSam\u202c"], ["Sam", "\u202aSam\u202c (2)"]),
        (["\ufeffSam\u200b", "Sam"], ["\ufeffSam\u200b", "Sam (2)"]),
        (["\u200b Sam", "Sam"], ["\u200b Sam", "Sam (2)"]),
        (["Sam", "Sam", "Sam (2)"], ["Sam", "Sam (3)", "Sam (2)"]),
        (["李", "Jo", "W" * 30, "W" * 30], ["李", "Jo", "W" * 30, "W" * 30 + " (2)"]),
    ],
)
def test_duplicate_names_get_suffixes_in_submission_order(client, names, expected_display_names):
    event = create_event(client)

    for name in names:
        create_response(client, event, name=name)

    assert read_display_names(client, event) == expected_display_names


def test_edited_response_keeps_its_row(client, clock):
    event = create_event(client)
    first_response = create_response(client, event, name="Ali")
    create_response(client, event, name="Sam")
    clock.set_time("2027-01-09T12:00:00Z")

    put_response(client, event, first_response.token, name="Zoe")

    assert read_display_names(client, event) == ["Zoe", "Sam"]


def test_leave_removes_suffix_from_remaining_duplicate(client):
    event = create_event(client)
    first_response = create_response(client, event, name="Sam")
    create_response(client, event, name="Sam")

    delete_response(client, first_response)

    assert read_display_names(client, event) == ["Sam"]
