"""Reads the pieces of a SentencePiece vocabulary, which fxtranslate does not expose.

The file is a protocol buffer that starts with one record per piece:
`0x0a, record length, 0x0a, text length, text, 0x15, score`, and optionally a type.
"""

import struct
from collections.abc import Iterator
from dataclasses import dataclass

PIECE_TAG = 0x0A
SCORE_FORMAT = struct.Struct("<f")
# A unigram score is a log-probability, far above this. A BPE score is a negated rank.
MIN_UNIGRAM_SCORE = -1000


@dataclass(frozen=True)
class Piece:
    text: str
    score: float
    score_offset: int


@dataclass(frozen=True)
class Vocabulary:
    content: bytes
    characters: frozenset[str]


def parse_pieces(content: bytes) -> Iterator[Piece]:
    offset = 0
    while content[offset] == PIECE_TAG:
        _, record_length, _, text_length = content[offset : offset + 4]
        text_end = offset + 4 + text_length
        [score] = SCORE_FORMAT.unpack_from(content, text_end + 1)
        yield Piece(content[offset + 4 : text_end].decode(), score, text_end + 1)
        offset += 2 + record_length


def convert_bpe_to_unigram(content: bytes, pieces: list[Piece]) -> bytes:
    """Rescore `pieces`, so that the segmentation with the highest total is the one BPE gives.

    fxtranslate 0.5 only maximises the total score. Given ranks, it splits words into fragments
    that the model has never seen. Here a piece scores 1 / rank for each merge that formed it.
    """
    output = bytearray(content)
    scores = {piece.text: 0.0 for piece in pieces if len(piece.text) == 1}
    for rank, piece in enumerate(pieces, start=1):
        splits = [(piece.text[:index], piece.text[index:]) for index in range(1, len(piece.text))]
        scores[piece.text] = max(
            (
                scores[left] + scores[right] + 1 / rank
                for left, right in splits
                if left in scores and right in scores
            ),
            default=0.0,
        )
        SCORE_FORMAT.pack_into(output, piece.score_offset, scores[piece.text])
    return bytes(output)


def parse_vocabulary(content: bytes) -> Vocabulary:
    pieces = list(parse_pieces(content))
    if min(piece.score for piece in pieces) < MIN_UNIGRAM_SCORE:
        content = convert_bpe_to_unigram(content, pieces)
    return Vocabulary(content, frozenset(piece.text for piece in pieces if len(piece.text) == 1))
