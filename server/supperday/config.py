from typing import Annotated

from pydantic import Field, HttpUrl, PositiveInt, RedisDsn, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

ENVIRONMENT_PREFIX = "SUPPERDAY_"
DATABASE_URL_PREFIXES = ("sqlite:///", "postgresql://", "postgresql+psycopg://")

AppleTeamId = Annotated[str, Field(pattern=r"^[A-Z0-9]{10}$")]
Sha256Fingerprint = Annotated[str, Field(pattern=r"^[0-9A-F]{2}(:[0-9A-F]{2}){31}$")]


class Settings(BaseSettings):
    """Server settings, read from environment variables."""

    model_config = SettingsConfigDict(env_prefix=ENVIRONMENT_PREFIX, env_ignore_empty=True)

    database_url: str = "sqlite:///supperday.db"
    # Origin of share links. None uses the origin of each request.
    public_url: HttpUrl | None = None
    redis_url: RedisDsn | None = None
    # Import path, as `module:attribute`, of a callable that returns a PushGateway.
    push_gateway: str | None = None

    # Limits per client address, which 100 colleagues in one office can share.
    rate_limit_enabled: bool = True
    max_writes_per_minute: PositiveInt = 1200
    max_new_events_per_hour: PositiveInt = 200

    # The app's iOS bundle ID and Android package name.
    app_id: str = "app.supperday.mobile"
    apple_team_id: AppleTeamId | None = None
    android_cert_fingerprints: Annotated[list[Sha256Fingerprint], NoDecode] = []

    @field_validator("database_url")
    @classmethod
    def require_supported_database(cls, url: str) -> str:
        if not url.startswith(DATABASE_URL_PREFIXES):
            raise ValueError(f"expected a URL that starts with one of {DATABASE_URL_PREFIXES}")
        return url

    @field_validator("public_url")
    @classmethod
    def require_origin(cls, url: HttpUrl | None) -> HttpUrl | None:
        if url is not None and (url.path != "/" or url.query or url.fragment or url.username):
            raise ValueError("expected only an origin, such as https://supperday.example")
        return url

    @field_validator("android_cert_fingerprints", mode="before")
    @classmethod
    def split_fingerprints(cls, value: object) -> object:
        return value.upper().replace(",", " ").split() if isinstance(value, str) else value
