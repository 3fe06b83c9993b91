"""`str.swapcase` stands in for a model: whatever keeps its case was never given to it."""

import re

import pytest

from mynah.translation.protected_spans import PROTECTED_SPAN_PATTERN, build_span_pattern
from mynah.translation.sentences import split_sentences, translate_text


def translate_with(translate, text):
    return translate_text(text, PROTECTED_SPAN_PATTERN, translate)


@pytest.mark.parametrize(
    "span",
    [
        "https://example.com/a?b=c&d#e",
        "https://example.com/Rice_(food)",
        "www.example.com",
        "example.com.ng",
        "wa.me/2348000000",
        "shop@example.com",
        "+234 803 123 4567",
        "₦5,000",
        "N5,000",
        "US$1,250.50",
        "₹ 1,00,000",
        "$5k",
        "1 500 €",
        "KSh 300",
        "2000 FCFA",
        "👩🏾‍🏫",
        "🇳🇬",
        "❤️",
        "1️⃣",
    ],
)
def test_span_is_matched_whole(span):
    matches = PROTECTED_SPAN_PATTERN.finditer(f"We said {span}, and left.")

    assert [match.group() for match in matches] == [span]


@pytest.mark.parametrize(
    ("text", "expected_output"),
    [
        ("one\n\n  two\r\nthree\n", "ONE\n\n  TWO\r\nTHREE\n"),
        ("- rice\n• beans", "- RICE\n• BEANS"),
        ("🎉 well done!🎉", "🎉 WELL DONE!🎉"),
        ("see https://example.com/?a. Pay $5k now", "SEE https://example.com/?a. pAY $5k NOW"),
        ("the shop (www.example.com) is open", "THE SHOP (www.example.com) IS OPEN"),
        ("order 7013 costs $5k", "ORDER 7013 COSTS $5k"),
        ("https://example.com", "https://example.com"),
    ],
)
def test_layout_and_spans_are_kept(text, expected_output):
    assert translate_with(str.swapcase, text) == expected_output


def test_span_survives_model_that_drops_placeholders():
    output = translate_with(lambda text: re.sub(r"\d", "", text).upper(), "pay ₦5,000 today")

    assert output == "PAY ₦5,000 TODAY"


@pytest.mark.parametrize("model_output", ["paga 7.013", "paga ৭০১৩"])
def test_localised_placeholder_is_recognised(model_output):
    assert translate_with(lambda _text: model_output, "pay ₦5,000") == "paga ₦5,000"


def test_word_with_character_unknown_to_model_is_kept():
    output = translate_text("visit Abẹokuta today", build_span_pattern("ẹ"), str.swapcase)

    assert output == "VISIT Abẹokuta TODAY"


def test_title_does_not_end_sentence():
    sentences = split_sentences("Ask Dr. Who. He knows.", PROTECTED_SPAN_PATTERN)

    assert sentences == ["Ask Dr. Who. ", "He knows."]


def test_unpunctuated_text_is_split_to_fit_model_context():
    sentences = split_sentences("word " * 200, PROTECTED_SPAN_PATTERN)

    assert [len(sentence) for sentence in sentences] == [400, 400, 200]
