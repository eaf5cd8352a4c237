"""Random public identifiers: event slugs and record IDs."""

import re
import secrets
import string

SLUG_ALPHABET = string.ascii_lowercase + string.digits
SLUG_LENGTH = 10
SLUG_PATTERN = re.compile(f"[{SLUG_ALPHABET}]{{{SLUG_LENGTH}}}")

RECORD_ID_LENGTH = 24
RECORD_ID_PATTERN = re.compile(f"[0-9a-f]{{{RECORD_ID_LENGTH}}}")


def generate_slug() -> str:
    return "".join(secrets.choice(SLUG_ALPHABET) for _ in range(SLUG_LENGTH))


def generate_record_id() -> str:
    return secrets.token_hex(RECORD_ID_LENGTH // 2)


def is_slug(value: str) -> bool:
    return SLUG_PATTERN.fullmatch(value) is not None


def is_record_id(value: str) -> bool:
    return RECORD_ID_PATTERN.fullmatch(value) is not None


def quote_record_id(value: str) -> str:
    """Format `value` for an error's `detail`. A malformed ID could be a misplaced token."""
    return repr(value) if is_record_id(value) else f"<not {RECORD_ID_LENGTH} hex digits>"
