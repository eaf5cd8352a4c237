import httpx2
import pytest


@pytest.fixture
def client(server_url):
    """Replaces the in-process client, so that requests reach the server that holds the sockets."""
    with httpx2.Client(base_url=server_url) as client:
        yield client
