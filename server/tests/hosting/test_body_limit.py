import json
from contextlib import closing
from http.client import HTTPConnection

import httpx2
import pytest

from tests.factories import EVENT_BODY, build_headers, create_event, generate_token

BOUNDARY_CASES = [(65_536, 201, None), (65_537, 413, "payload_too_large")]


def build_body(byte_count):
    return json.dumps(EVENT_BODY).ljust(byte_count).encode()


def post_event(client, content):
    headers = build_headers(generate_token()) | {"Content-Type": "application/json"}
    reply = client.post("/events", content=content, headers=headers)
    return reply.status_code, reply.json().get("code")


@pytest.mark.parametrize(("byte_count", "status_code", "error_code"), BOUNDARY_CASES)
def test_body_is_refused_above_64_kb(client, byte_count, status_code, error_code):
    assert post_event(client, build_body(byte_count)) == (status_code, error_code)


@pytest.mark.parametrize(("byte_count", "status_code", "error_code"), BOUNDARY_CASES)
def test_chunked_body_is_refused_above_64_kb(server_url, byte_count, status_code, error_code):
    body = build_body(byte_count)
    chunks = (body[offset : offset + 1000] for offset in range(0, byte_count, 1000))

    with httpx2.Client(base_url=server_url) as client:
        assert post_event(client, chunks) == (status_code, error_code)


def test_large_content_length_is_refused_before_the_body_is_sent(server_url):
    with closing(HTTPConnection(server_url.removeprefix("http://"), timeout=10)) as connection:
        connection.request("POST", "/events", headers={"Content-Length": "1000000"})

        assert connection.getresponse().status == 413


def test_form_post_above_64_kb_returns_a_413_page(client):
    reply = client.post(f"/e/{create_event(client).slug}/response", data={"name": "a" * 65_536})

    assert (reply.status_code, reply.headers["Content-Type"]) == (413, "text/html; charset=utf-8")
