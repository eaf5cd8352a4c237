from pydantic import HttpUrl
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Server settings, read from environment variables with the prefix `SUPPERDAY_`."""

    model_config = SettingsConfigDict(env_prefix="SUPPERDAY_", env_ignore_empty=True)

    database_url: str = "sqlite:///supperday.db"
    # Origin of share links. None uses the origin of each request.
    public_url: HttpUrl | None = None
    rate_limit_enabled: bool = True
    redis_url: str | None = None
    # Import path, as `module:attribute`, of a callable that returns a PushGateway.
    push_gateway: str | None = None
