"""Translation of a text one sentence at a time, keeping its layout."""

import re
import textwrap
from itertools import pairwise

from fxtranslate import discovery

from mynah.translation.protected_spans import EMOJI, Translate, translate_keeping_spans

# A model silently truncates a sentence that is longer than its context.
MAX_SENTENCE_LENGTH = 400
LINE_PATTERN = re.compile(r"[^\r\n\t\u2028\u2029]+")
ABBREVIATION_PATTERN = re.compile(r"\b(?:[A-Z]|Dr|Dra|Mr|Mrs|Ms|Prof|Sr|Sra|St)\.")
# Bullets and emoji around a sentence are not part of its grammar.
DECORATED_SENTENCE_PATTERN = re.compile(
    rf"((?:{EMOJI}|[-*]?\s)*)(.*?)((?:{EMOJI}|\s)*)$", re.DOTALL
)


def split_sentences(line: str, span_pattern: re.Pattern[str]) -> list[str]:
    """Split `line`, never inside a protected span or an abbreviation, and drop no character."""
    masked_line = line
    for pattern in (span_pattern, ABBREVIATION_PATTERN):
        masked_line = pattern.sub(lambda match: "X" * len(match.group()), masked_line)
    start_offsets = []
    offset = 0
    for sentence in discovery.segment_sentences(masked_line):
        for part in textwrap.wrap(
            sentence, MAX_SENTENCE_LENGTH, break_long_words=False, replace_whitespace=False
        ):
            offset = masked_line.index(part, offset)
            start_offsets.append(offset)
            offset += len(part)
    return [line[start:end] for start, end in pairwise([0, *start_offsets[1:], len(line)])]


def translate_line(line: str, span_pattern: re.Pattern[str], translate: Translate) -> str:
    output = ""
    for sentence in split_sentences(line, span_pattern):
        prefix, content, suffix = DECORATED_SENTENCE_PATTERN.findall(sentence)[0]
        # Chinese and Japanese put no space between sentences.
        separator = " " if content and output[-1:].strip() else ""
        output += (
            separator + prefix + translate_keeping_spans(content, span_pattern, translate) + suffix
        )
    return output


def translate_text(text: str, span_pattern: re.Pattern[str], translate: Translate) -> str:
    return LINE_PATTERN.sub(
        lambda line: translate_line(line.group(), span_pattern, translate), text
    )
