from collections import Counter
from functools import partial

from tests.factories import (
    create_event,
    create_option,
    create_response,
    delete_option,
    delete_response,
    generate_token,
    patch_event,
    post_event,
    post_option,
    post_vote,
    put_attendance,
    put_response,
    read_event,
    read_menu,
    read_results,
)
from tests.reliability.parallel import run_in_parallel


def count_outcomes(replies):
    """Count successes as "ok" and refusals by status and code. The client raises on a 500."""
    return Counter(
        "ok" if reply.is_success else f"{reply.status_code} {reply.json()['code']}"
        for reply in replies
    )


def test_150_parallel_first_submissions_store_100_and_refuse_50(client):
    event = create_event(client)

    replies = run_in_parallel([lambda: put_response(client, event, generate_token())] * 150)

    assert count_outcomes(replies) == {"ok": 100, "409 event_full": 50}
    assert {row["id"] for row in read_results(client, event)["responses"]} == {
        reply.json()["id"] for reply in replies if reply.is_success
    }


def test_parallel_identical_creations_store_one_event(client):
    replies = run_in_parallel([partial(post_event, client, generate_token())] * 10)

    assert len({reply.json()["slug"] for reply in replies}) == 1


def test_parallel_identical_submissions_store_one_response(client):
    event = create_event(client)

    replies = run_in_parallel([partial(put_response, client, event, generate_token())] * 10)

    assert count_outcomes(replies) == {"ok": 10}
    assert read_event(client, event)["responseCount"] == 1


def test_parallel_identical_votes_store_one_vote(client):
    event = create_event(client)
    option_id, voter = create_option(client, event, event), create_response(client, event)

    replies = run_in_parallel(
        [lambda: post_vote(client, option_id, voter, {"hasVoted": True})] * 10
    )

    assert [reply.json()["options"][0]["voteCount"] for reply in replies] == [1] * 10


def test_parallel_toggles_alternate_in_revision_order(client):
    event = create_event(client)
    option_id, voter = create_option(client, event, event), create_response(client, event)

    menus = run_in_parallel([lambda: post_vote(client, option_id, voter).json()] * 10)

    menus.sort(key=lambda menu: menu["revision"])
    assert [menu["options"][0]["voteCount"] for menu in menus] == [1, 0] * 5


def test_parallel_options_store_20_distinct_labels(client):
    event = create_event(client)
    labels = [f"Dish {index // 2}" for index in range(50)]

    replies = run_in_parallel(
        [partial(post_option, client, event, event, label) for label in labels]
    )

    assert count_outcomes(replies) == {"ok": 40, "409 menu_full": 10}
    stored_labels = [option["label"] for option in read_menu(client, event)["options"]]
    assert len(stored_labels) == len(set(stored_labels)) == 20


def test_parallel_leaves_delete_response_once(client):
    response = create_response(client, create_event(client))

    replies = run_in_parallel([partial(delete_response, client, response)] * 10)

    assert count_outcomes(replies) == {"ok": 1, "404 response_not_found": 9}


def test_range_change_during_submissions_leaves_no_answer_outside_range(client):
    event = create_event(client)
    answers = {"2027-06-10": "yes", "2027-06-11": "no"}
    submissions = [lambda: put_response(client, event, generate_token(), answers=answers)] * 15
    move_range = partial(patch_event, client, event, startDate="2027-06-11")

    outcomes = count_outcomes(run_in_parallel([*submissions, move_range, *submissions]))

    stored_answers = [row["answers"] for row in read_results(client, event)["responses"]]
    assert stored_answers == [{"2027-06-11": "no"}] * (30 - outcomes["409 dates_changed"])


def test_confirmation_during_submissions_freezes_responses(client):
    event = create_event(client)
    submissions = [lambda: put_response(client, event, generate_token())] * 15
    confirm = partial(patch_event, client, event, status="confirmed", confirmedDate="2027-06-10")

    replies = run_in_parallel([*submissions, confirm, *submissions])

    details_at_confirmation = replies.pop(15).json()
    assert read_event(client, event) == details_at_confirmation
    assert count_outcomes(replies)["ok"] == details_at_confirmation["responseCount"]


def test_parallel_confirmations_and_range_changes_keep_confirmed_date_in_range(client):
    event = create_event(client)
    bodies = [
        {"status": "confirmed", "confirmedDate": "2027-06-10"},
        {"status": "open"},
        {"startDate": "2027-06-11"},
        {"startDate": "2027-06-10"},
    ]

    replies = run_in_parallel([partial(patch_event, client, event, **body) for body in bodies] * 10)

    states = [reply.json() for reply in replies if reply.is_success]
    assert {(state["status"], state["confirmedDate"], state["startDate"]) for state in states} <= {
        ("confirmed", "2027-06-10", "2027-06-10"),
        ("open", None, "2027-06-10"),
        ("open", None, "2027-06-11"),
    }
    assert read_event(client, event) == max(states, key=lambda state: state["revision"])


def test_leaves_during_votes_keep_only_votes_of_remaining_responses(client):
    event = create_event(client)
    option_id = create_option(client, event, event)
    requests = []
    for _ in range(10):
        remaining, leaving = create_response(client, event), create_response(client, event)
        requests += [
            partial(post_vote, client, option_id, remaining),
            partial(post_vote, client, option_id, leaving),
            partial(delete_response, client, leaving),
        ]

    run_in_parallel(requests)

    assert read_menu(client, event)["options"][0]["voteCount"] == 10


def test_edits_during_leaves_do_not_recreate_responses(client):
    event = create_event(client)
    requests = []
    for _ in range(10):
        response = create_response(client, event)
        requests += [
            partial(delete_response, client, response),
            partial(put_response, client, event, response.token, responseId=response.id),
            partial(put_attendance, client, response, guestCount=1),
        ]

    run_in_parallel(requests)

    assert read_results(client, event)["responses"] == []


def test_reads_during_leaves_succeed(client):
    event = create_event(client)
    requests = []
    for _ in range(10):
        requests += [
            partial(delete_response, client, create_response(client, event)),
            partial(client.get, f"{event.path}/results"),
        ]

    assert count_outcomes(run_in_parallel(requests)) == {"ok": 20}


def test_option_deletion_during_votes_removes_option(client):
    event = create_event(client)
    option_id = create_option(client, event, event)
    voters = [create_response(client, event) for _ in range(20)]
    votes = [partial(post_vote, client, option_id, voter) for voter in voters]

    run_in_parallel([*votes[:10], partial(delete_option, client, option_id, event), *votes[10:]])

    assert read_menu(client, event)["options"] == []
