"""Normalisation and comparison of nicknames and subjects."""

import re
import unicodedata

from mynah.members.errors import InvalidNicknameError

MIN_NICKNAME_LENGTH = 3
MAX_NICKNAME_LENGTH = 20
# Fillers, variation selectors and blanks, which `str.isprintable` accepts but fonts do not draw.
INVISIBLE_CHARACTER_PATTERN = re.compile(
    r"[\u034f\u115f\u1160\u17b4\u17b5\u180b-\u180f\u2800\u3164\ufe00-\ufe0f\uffa0\ufffc"
    r"\U0001d159\U000e0100-\U000e01ef]"
)


def normalize_name(name: str) -> str:
    return " ".join(unicodedata.normalize("NFC", name).split())


def get_comparison_key(name: str) -> str:
    """Return a key that is equal for names that differ only in case, spacing or Unicode form."""
    return normalize_name(unicodedata.normalize("NFKC", name).casefold())


def parse_nickname(text: str) -> str:
    """Return the normalised nickname, or raise `InvalidNicknameError`."""
    nickname = normalize_name(text)
    if (
        not MIN_NICKNAME_LENGTH <= len(nickname) <= MAX_NICKNAME_LENGTH
        or not text.isprintable()
        or INVISIBLE_CHARACTER_PATTERN.search(text)
    ):
        raise InvalidNicknameError
    return nickname


def index_subjects(subjects: list[str]) -> dict[str, str]:
    """Return the first spelling of each distinct subject, by comparison key."""
    subject_by_key: dict[str, str] = {}
    for subject in filter(None, map(normalize_name, subjects)):
        subject_by_key.setdefault(get_comparison_key(subject), subject)
    return subject_by_key
