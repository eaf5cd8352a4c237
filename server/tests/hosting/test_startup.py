import pytest

from supperday.main import create_app
from supperday.startup import StartupError
from tests.migrations import migrate_database


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("DATABASE_URL", "supperday.db", "expected a URL that starts with"),
        ("DATABASE_URL", "sqlite:///missing/directory/supperday.db", "cannot be opened"),
        ("DATABASE_URL", "postgresql://database.example:port/supperday", "cannot be parsed"),
        ("PUBLIC_URL", "supperday.example", "valid URL"),
        ("PUBLIC_URL", "https://supperday.example/dinner", "expected only an origin"),
        ("REDIS_URL", "https://redis.example", "scheme"),
        ("RATE_LIMIT_ENABLED", "sometimes", "valid boolean"),
        ("MAX_WRITES_PER_MINUTE", "0", "greater than 0"),
        ("APPLE_TEAM_ID", "team", "should match pattern"),
        ("ANDROID_CERT_FINGERPRINTS", "AB:CD", "should match pattern"),
        ("PUSH_GATEWAY", "missing_module:Gateway", "cannot be imported"),
        ("PUSH_GATEWAY", "builtins:Gateway", "cannot be imported"),
        ("PUSH_GATEWAY", "builtins:object", "has register, unregister and send"),
    ],
)
def test_startup_names_an_invalid_setting(database_url, monkeypatch, name, value, expected_message):
    monkeypatch.setenv("SUPPERDAY_DATABASE_URL", database_url)
    monkeypatch.setenv(f"SUPPERDAY_{name}", value)

    with pytest.raises(StartupError, match=f"SUPPERDAY_{name}.*{expected_message}"):
        create_app()


def test_startup_does_not_quote_the_password_in_an_invalid_url(monkeypatch):
    monkeypatch.setenv("SUPPERDAY_DATABASE_URL", "mysql://supperday:secret@database.example/db")

    with pytest.raises(StartupError) as error:
        create_app()

    assert "secret" not in str(error.value)


@pytest.mark.parametrize("revision", ["base", "0001"])
def test_startup_asks_to_migrate_an_outdated_database(empty_database_url, monkeypatch, revision):
    migrate_database(empty_database_url, revision)
    monkeypatch.setenv("SUPPERDAY_DATABASE_URL", empty_database_url)

    with pytest.raises(StartupError, match="run `alembic upgrade head`"):
        create_app()
