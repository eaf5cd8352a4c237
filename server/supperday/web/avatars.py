"""Gives a name the same initial and colour as src/utils/avatars.ts does in the app."""

import unicodedata

AVATAR_COLOR_COUNT = 6
INITIAL_CATEGORIES = ("L", "N", "So")  # Letters, numbers, and symbols such as emoji.


def get_initial(name: str) -> str:
    for character in name:
        if unicodedata.category(character).startswith(INITIAL_CATEGORIES):
            return character.upper()
    return "?"


def get_avatar_color_index(name: str) -> int:
    return sum(map(ord, name)) % AVATAR_COLOR_COUNT
