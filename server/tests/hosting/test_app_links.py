import pytest
from fastapi.testclient import TestClient

from supperday.config import Settings
from supperday.main import create_app

FINGERPRINTS = [":".join([byte] * 32) for byte in ("AB", "0C")]


def get_association_file(database_url, name):
    with TestClient(create_app(Settings(database_url=database_url))) as client:
        return client.get(f"/.well-known/{name}")


def test_apple_file_gives_event_links_to_the_app(database_url, monkeypatch):
    monkeypatch.setenv("SUPPERDAY_APPLE_TEAM_ID", "ABCDE12345")

    reply = get_association_file(database_url, "apple-app-site-association")

    assert reply.json()["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.app.supperday.mobile"], "components": [{"/": "/e/*"}]}
    ]


def test_android_file_lists_the_package_and_each_fingerprint(database_url, monkeypatch):
    monkeypatch.setenv("SUPPERDAY_ANDROID_CERT_FINGERPRINTS", ", ".join(FINGERPRINTS).lower())

    reply = get_association_file(database_url, "assetlinks.json")

    assert reply.json() == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "app.supperday.mobile",
                "sha256_cert_fingerprints": FINGERPRINTS,
            },
        }
    ]


@pytest.mark.parametrize("name", ["apple-app-site-association", "assetlinks.json"])
def test_association_file_returns_404_without_its_setting(database_url, name):
    assert get_association_file(database_url, name).status_code == 404
