import unicodedata

from hypothesis import given, reject, settings
from hypothesis import strategies as st
from pydantic import TypeAdapter, ValidationError

from supperday.schemas import PersonName
from supperday.text import fold_case, normalize_text

# White space, combining marks and format characters are rare among all code points.
TEXT = st.text(
    st.characters() | st.sampled_from(" \n\u00a0\u2003\u0301\u0323\u200deß"), max_size=35
)
NAME_ADAPTER = TypeAdapter(PersonName)

derandomized = settings(derandomize=True, deadline=None, max_examples=200)


def parse_name_or_reject_example(text):
    try:
        return NAME_ADAPTER.validate_python(text)
    except ValidationError:
        reject()


@derandomized
@given(TEXT)
def test_accepted_name_is_1_to_30_code_points_without_controls(text):
    name = parse_name_or_reject_example(text)

    assert 1 <= len(name) <= 30
    assert not {unicodedata.category(character) for character in name} & {"Cc", "Cs"}


@derandomized
@given(TEXT)
def test_accepted_name_is_nfc_words_joined_by_single_spaces(text):
    assert parse_name_or_reject_example(text) == " ".join(
        unicodedata.normalize("NFC", text).split()
    )


@derandomized
@given(TEXT)
def test_resubmitted_name_is_unchanged(text):
    name = parse_name_or_reject_example(text)

    assert NAME_ADAPTER.validate_python(name) == name


@derandomized
@given(TEXT)
def test_decomposed_text_normalizes_like_original(text):
    assert normalize_text(unicodedata.normalize("NFD", text)) == normalize_text(text)


@derandomized
@given(TEXT)
def test_lower_case_text_folds_like_original(text):
    assert fold_case(normalize_text(text.lower())) == fold_case(normalize_text(text))
