from collections.abc import Sequence

from supperday.text import fold_case


def assign_display_names(names: Sequence[str]) -> list[str]:
    """Make `names` distinct, ignoring letter case, with the suffixes " (2)", " (3)" and so on.

    A suffix is skipped if the result equals a name that someone typed, such as "Sam (2)".
    """
    typed_keys = {fold_case(name) for name in names}
    last_suffixes: dict[str, int] = {}
    display_names = []
    for name in names:
        key = fold_case(name)
        suffix = last_suffixes.get(key, 0) + 1
        while suffix > 1 and f"{key} ({suffix})" in typed_keys:
            suffix += 1
        last_suffixes[key] = suffix
        display_names.append(name if suffix == 1 else f"{name} ({suffix})")
    return display_names
