"""Normalisation and validation of the text that users type."""

import re
import unicodedata

from pydantic import AfterValidator

from supperday.errors import InvalidValueError

# Python's \s also matches U+001C to U+001F, which are control characters and not white space.
WHITE_SPACE_PATTERN = re.compile(r"[^\S\x1c-\x1f]+")
FORBIDDEN_CATEGORIES = frozenset({"Cc", "Cs"})  # Control characters and surrogates.
INVISIBLE_CATEGORIES = frozenset({"Cf", "Me", "Mn", "Zs"})  # Format, combining marks and spaces.
# Characters of other categories that draw nothing.
BLANK_CHARACTER_PATTERN = re.compile(
    r"[\u115f\u1160\u3164\uffa0"  # Hangul fillers.
    r"\u2800"  # The blank Braille pattern.
    r"\u2065\ufff0-\ufff8\U000e0000-\U000e0fff]"  # Ranges reserved for invisible characters.
)


def normalize_text(text: str) -> str:
    return unicodedata.normalize("NFC", WHITE_SPACE_PATTERN.sub(" ", text).strip(" "))


def fold_case(text: str) -> str:
    """Return a key that ignores letter case, and the format characters that pasting can add."""
    characters = (character for character in text if unicodedata.category(character) != "Cf")
    return normalize_text("".join(characters).casefold())


def create_text_validator(max_length: int, empty_message: str | None) -> AfterValidator:
    """Build a validator for text of at most `max_length` code points.

    `empty_message` is the error for text with nothing visible. None accepts it as "".
    """

    def validate_text(raw_text: str) -> str:
        text = normalize_text(raw_text)
        if any(unicodedata.category(character) in FORBIDDEN_CATEGORIES for character in text):
            raise InvalidValueError(
                "text contains a control character or a lone surrogate",
                "Remove the hidden characters",
            )
        if not any(_is_visible(character) for character in text):
            if empty_message is None:
                return ""
            raise InvalidValueError("text has no visible character", empty_message)
        if len(text) > max_length:
            raise InvalidValueError(
                f"text has {len(text)} code points, max_length is {max_length}",
                f"Up to {max_length} characters",
            )
        return text

    return AfterValidator(validate_text)


def _is_visible(character: str) -> bool:
    return (
        unicodedata.category(character) not in INVISIBLE_CATEGORIES
        and BLANK_CHARACTER_PATTERN.match(character) is None
    )
