import socket

import pytest
from starlette.datastructures import Address

from supperday.config import Settings
from supperday.main import create_app
from supperday.rate_limits import RateLimiter
from supperday.startup import StartupError


@pytest.fixture
def closed_address():
    """The address of a socket that is bound but refuses connections."""
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        yield f"127.0.0.1:{closed_socket.getsockname()[1]}"


@pytest.mark.parametrize(
    ("field", "scheme"), [("redis_url", "redis"), ("database_url", "postgresql")]
)
def test_startup_names_a_service_that_does_not_answer(closed_address, field, scheme):
    settings = Settings(**{field: f"{scheme}://{closed_address}"})

    with pytest.raises(StartupError, match=f"SUPPERDAY_{field.upper()} cannot be opened"):
        create_app(settings)


@pytest.mark.anyio
async def test_write_is_allowed_while_redis_is_down(closed_address, caplog):
    rate_limiter = RateLimiter(Settings(redis_url=f"redis://{closed_address}"))

    await rate_limiter.count_write(Address("192.0.2.1", 50000))

    assert "Request allowed without a rate limit" in caplog.text
