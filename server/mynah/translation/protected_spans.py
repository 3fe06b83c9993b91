"""Spans that the models would alter or drop, such as "₦5,000" becoming "5.000 libras"."""

import re
from collections.abc import Callable, Iterable
from itertools import count

SYMBOLS = (
    r"\u00a9\u00ae\u2022\u203c\u2049\u2122\u2139\u2190-\u2bff\u3030\u303d\u3297\u3299"
    r"\U0001f000-\U0001faff"
)
EMOJI = rf"(?:[{SYMBOLS}][\u200d\ufe0f\U000e0020-\U000e007f]*|[0-9#*]\ufe0f?\u20e3)"

URL_TAIL = r"[^\s<>\"\u3000-\u303f\uff00-\uffef]*(?<![.,;:!?'\u201d\u00bb\u060c\u061f])"
URL = rf"(?i:https?://|www\.){URL_TAIL}"
DOMAIN_OR_EMAIL = (
    r"(?<![A-Za-z0-9.+-])(?:[A-Za-z0-9_.+-]{1,64}@[A-Za-z0-9.-]+[A-Za-z]"
    rf"|(?:[A-Za-z0-9-]+\.)+(?:[a-z]{{2,}}/{URL_TAIL}|(?:com?|org|net|edu|gov)(?:\.[a-z]{{2}})?\b))"
)

NUMBER = r"\d{1,20}(?:[.,]\d+|\s\d{3}(?!\d)){0,8}"
CURRENCY_SIGN = r"[A-Z]{0,3}[$\u00a2-\u00a5\u058f\u060b\u09f3\u0e3f\u17db\u20a0-\u20cf\ufdfc\uffe5]"
CURRENCY_CODE = (
    "AED|ARS|AUD|BDT|BRL|CAD|CHF|CNY|COP|CZK|DKK|DZD|EGP|ETB|EUR|GBP|GHS|HKD|HUF|IDR|ILS|INR|JPY"
    "|KES|KRW|LKR|MAD|MXN|MYR|NGN|NOK|NPR|NZD|PHP|PKR|PLN|RON|RUB|RWF|SAR|SEK|SGD|THB|TRY|TZS|UAH"
    r"|UGX|USD|VND|XAF|XOF|ZAR|ZMW|F?CFA|[KTU][Ss]h|Rs\.?|Rp|RM|Kč|zł|kr"
)
AMOUNT = (
    rf"(?:{CURRENCY_SIGN}\s?|\b(?:{CURRENCY_CODE})\s?|\b[NR]){NUMBER}(?:(?i:k|m|bn)\b)?"
    rf"|{NUMBER}\s?(?:{CURRENCY_SIGN}|(?:{CURRENCY_CODE})\b)(?!\s?\d)"
)
PHONE_NUMBER = r"\+\d[\d -]{5,18}\d"
# The models take minutes over long runs that are not words.
LONG_TOKEN = r"[!-~\u00c0-\u024f]{40,}|(?P<repeated>\S)(?P=repeated){15,}"
LATIN_LETTERS = r"A-Za-z\u00c0-\u024f\u0300-\u036f\u1e00-\u1eff"
WORD_CHARACTER_PATTERN = re.compile(r"[\w\u0300-\u036f@#]")

PROTECTED_SPAN_PATTERN = re.compile(
    "|".join([URL, DOMAIN_OR_EMAIL, AMOUNT, CURRENCY_SIGN, PHONE_NUMBER, f"{EMOJI}+", LONG_TOKEN])
)

# The models copy a number more reliably than any markup, but may add a thousands separator.
FIRST_PLACEHOLDER = 7013
PLACEHOLDER_PATTERN = re.compile(r"(?<!\d)(\d)[.,\s]?(\d{3})(?!\d)")

Translate = Callable[[str], str]


def build_span_pattern(unknown_characters: Iterable[str]) -> re.Pattern[str]:
    """Extend `PROTECTED_SPAN_PATTERN` to words with characters that a model would drop."""
    characters = sorted(unknown_characters)
    letters = re.escape("".join(filter(WORD_CHARACTER_PATTERN.match, characters)))
    alternatives = [PROTECTED_SPAN_PATTERN.pattern]
    if letters:
        alternatives.append(f"[{LATIN_LETTERS}]{{0,40}}[{letters}][{LATIN_LETTERS}{letters}]*")
    if characters:
        alternatives.append(f"[{re.escape(''.join(characters))}]")
    return re.compile("|".join(alternatives))


def has_letter(text: str) -> bool:
    return any(character.isalpha() for character in text)


def translate_prose(text: str, translate: Translate) -> str:
    """Translate `text` if it has any letter, keeping the whitespace around it."""
    if not has_letter(text):
        return text
    return text.replace(text.strip(), translate(text.strip()), 1)


def translate_with_placeholders(
    sentence: str, span_pattern: re.Pattern[str], translate: Translate
) -> str | None:
    """Return None if the model did not copy each placeholder exactly once."""
    used_numbers = set(map(parse_placeholder, PLACEHOLDER_PATTERN.finditer(sentence)))
    placeholders = (number for number in count(FIRST_PLACEHOLDER) if number not in used_numbers)
    span_by_placeholder: dict[int, str] = {}

    def mask_span(match: re.Match[str]) -> str:
        placeholder = next(placeholders)
        span_by_placeholder[placeholder] = match.group()
        # Spaces keep the placeholder from merging with an adjacent word, number or placeholder.
        prefix = "" if sentence[: match.start()].endswith((" ", "(", '"')) else " "
        suffix = " " if sentence[match.end() : match.end() + 1].isalnum() else ""
        return f"{prefix}{placeholder}{suffix}"

    output = translate_prose(span_pattern.sub(mask_span, sentence).strip(), translate)
    numbers = [parse_placeholder(match) for match in PLACEHOLDER_PATTERN.finditer(output)]
    if any(numbers.count(placeholder) != 1 for placeholder in span_by_placeholder):
        return None
    return PLACEHOLDER_PATTERN.sub(
        lambda match: span_by_placeholder.get(parse_placeholder(match), match.group()), output
    )


def parse_placeholder(match: re.Match[str]) -> int:
    return int("".join(match.groups()))


def translate_between_spans(
    sentence: str, span_pattern: re.Pattern[str], translate: Translate
) -> str:
    output, offset = "", 0
    for match in span_pattern.finditer(sentence):
        output += translate_prose(sentence[offset : match.start()], translate) + match.group()
        offset = match.end()
    return output + translate_prose(sentence[offset:], translate)


def translate_keeping_spans(
    sentence: str, span_pattern: re.Pattern[str], translate: Translate
) -> str:
    if not has_letter(span_pattern.sub("", sentence)):
        return sentence
    output = translate_with_placeholders(sentence, span_pattern, translate)
    return output or translate_between_spans(sentence, span_pattern, translate)
