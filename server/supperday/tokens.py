"""Bearer tokens. Clients generate them; the database holds only their SHA-256."""

import hashlib
import re

from supperday.errors import InvalidTokenError

TOKEN_PATTERN = re.compile(r"^[A-Za-z0-9_-]{32,128}$")


def is_token(value: str) -> bool:
    return TOKEN_PATTERN.fullmatch(value) is not None


def hash_token(token: str | None) -> str:
    """Return the hex SHA-256 of `token`. Raise InvalidTokenError if it is None or malformed."""
    if token is None or not is_token(token):
        raise InvalidTokenError("token is missing or is not 32 to 128 URL-safe characters")
    return hashlib.sha256(token.encode()).hexdigest()
