"""One model, and the adaptation of text to the characters that its vocabulary has."""

import unicodedata
from pathlib import Path

from fxtranslate import Translator

from mynah.translation.protected_spans import build_span_pattern
from mynah.translation.sentences import translate_text
from mynah.translation.vocabulary import parse_vocabulary

PLAIN_PUNCTUATION = {
    **dict.fromkeys("\u2018\u2019", "'"),
    **dict.fromkeys("“”„«»", '"'),
    **dict.fromkeys("\u2013\u2014", "-"),
    **dict.fromkeys("¿¡", ""),
    "!": ".",
}


def read_model_file(directory: Path, *prefixes: str) -> bytes:
    return next(path for path in directory.iterdir() if path.name.startswith(prefixes)).read_bytes()


class TranslationModel:
    def __init__(self, directory: Path) -> None:
        self._vocabulary = parse_vocabulary(read_model_file(directory, "vocab.", "srcvocab."))
        # A lexical shortlist would halve the time, but mistranslates single words such as "Rice".
        self._translator = Translator(
            read_model_file(directory, "model."),
            self._vocabulary.content,
            read_model_file(directory, "vocab.", "trgvocab."),
        )

    def translate_text(self, text: str) -> str:
        text = unicodedata.normalize("NFC", text)
        substitutes = {character: self._find_substitute(character) for character in set(text)}
        span_pattern = build_span_pattern(
            character for character, substitute in substitutes.items() if substitute is None
        )
        table = str.maketrans(substitutes)
        return translate_text(
            text, span_pattern, lambda sentence: self._translate_sentence(sentence, table)
        )

    def _translate_sentence(self, sentence: str, substitution_table: dict[int, str | None]) -> str:
        # Models copy a sentence in capitals instead of translating it.
        is_uppercase = " " in sentence and all(map(str.isupper, filter(str.isalpha, sentence)))
        source = sentence.capitalize() if is_uppercase else sentence
        output = self._translator.translate_long(source.translate(substitution_table)).strip()
        # Models trained on subtitles start some short sentences with a dialogue dash.
        output = output.removeprefix("- ")
        if sentence.endswith("!") and output.endswith("."):
            output = output.removesuffix(".") + "!"
        return output.upper() if is_uppercase else output

    def _find_substitute(self, character: str) -> str | None:
        """Return `character` or its nearest form in the vocabulary, or None if there is none."""
        if not character.isprintable():
            return character
        candidates = [character, character.lower(), PLAIN_PUNCTUATION.get(character, character)]
        return next(filter(self._is_in_vocabulary, candidates), None)

    def _is_in_vocabulary(self, text: str) -> bool:
        # SentencePiece normalises its input to NFKC, and encodes whitespace separately.
        return self._vocabulary.characters.issuperset(unicodedata.normalize("NFKC", text).strip())
