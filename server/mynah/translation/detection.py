import pycld2

from mynah.translation.protected_spans import PROTECTED_SPAN_PATTERN

# CLD2 reports text whose characters both Chinese scripts share as Traditional.
LANGUAGE_BY_CLD2_CODE = {"iw": "he", "no": "nb", "zh": "zh-Hans", "zh-Hant": "zh-Hans"}


def detect_language(text: str, *, allows_guess: bool = False) -> str | None:
    """Return the language code of `text`, which may be outside the supported languages.

    Without `allows_guess`, the result for a text of one or two words is usually None.
    """
    prose = PROTECTED_SPAN_PATTERN.sub(" ", text)
    # CLD2 rejects control characters and noncharacters as invalid UTF-8.
    printable_text = "".join(character if character.isprintable() else " " for character in prose)
    is_reliable, _byte_count, candidates = pycld2.detect(
        printable_text, isPlainText=True, bestEffort=allows_guess
    )
    code: str = candidates[0][1]
    if not is_reliable or code == "un":
        return None
    return LANGUAGE_BY_CLD2_CODE.get(code, code)
