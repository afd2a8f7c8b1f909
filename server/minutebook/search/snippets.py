"""Cuts the part of a text around its first match, keeping the original spelling."""

import re
import unicodedata
from bisect import bisect
from collections.abc import Mapping, Sequence
from itertools import accumulate, islice

from minutebook.core.database import JsonObject

SNIPPET_LENGTH = 140
LEADING_CONTEXT_LENGTH = 40
# How far a cut moves to reach a space. Chinese and Japanese have none.
MAX_CUT_SHIFT = 15
MAX_WORD_MATCHES = 20
ELLIPSIS = "…"
ZERO_WIDTH_JOINER = "\u200d"
SKIN_TONES = range(0x1F3FB, 0x1F400)

Range = tuple[int, int]


def build_snippet(text: str, words: Sequence[str], foldings: Mapping[str, str]) -> JsonObject:
    """Return the values for SnippetSchema.

    words are folded. foldings maps each character of text to its folded form, of any length.
    """
    text = " ".join(text.split())
    matches = find_matches(text, words, foldings)
    start, end = choose_window(text, matches[0] if matches else (0, 0))
    prefix = ELLIPSIS if start > 0 else ""
    suffix = ELLIPSIS if end < len(text) else ""

    def convert_index(index: int) -> int:
        return len((prefix + text[start : min(index, end)]).encode("utf-16-le")) // 2

    return {
        "text": prefix + text[start:end] + suffix,
        "matches": [
            {"start": convert_index(match_start), "end": convert_index(match_end)}
            for match_start, match_end in matches
            if match_start < end
        ],
    }


def find_matches(text: str, words: Sequence[str], foldings: Mapping[str, str]) -> list[Range]:
    """Return sorted, disjoint ranges of text that cover whole displayed characters."""
    folded_characters = list(map(foldings.get, text, text))
    folded_text = "".join(folded_characters)
    # For each character of text, the index in folded_text at which its folded form ends.
    folded_ends = list(accumulate(map(len, folded_characters)))
    ranges = sorted(
        (bisect(folded_ends, match.start()), bisect(folded_ends, match.end() - 1) + 1)
        for word in words
        for match in islice(re.finditer(re.escape(word), folded_text), MAX_WORD_MATCHES)
    )
    merged: list[Range] = []
    for start, end in ranges:
        start, end = find_cluster_start(text, start), find_cluster_end(text, end)
        if merged and start <= merged[-1][1]:
            merged[-1] = (merged[-1][0], max(end, merged[-1][1]))
        else:
            merged.append((start, end))
    return merged


def choose_window(text: str, first_match: Range) -> Range:
    match_start, match_end = first_match
    start = max(0, min(match_start - LEADING_CONTEXT_LENGTH, len(text) - SNIPPET_LENGTH))
    end = max(match_end, min(len(text), start + SNIPPET_LENGTH))
    if start > 0 and (space_index := text.find(" ", start, start + MAX_CUT_SHIFT)) >= 0:
        start = space_index + 1
    if end < len(text):
        space_index = text.rfind(" ", max(match_end, end - MAX_CUT_SHIFT), end)
        end = space_index if space_index >= 0 else end
    return find_cluster_start(text, start), find_cluster_end(text, end)


def find_cluster_start(text: str, index: int) -> int:
    while is_inside_cluster(text, index):
        index -= 1
    return index


def find_cluster_end(text: str, index: int) -> int:
    while is_inside_cluster(text, index):
        index += 1
    return index


def is_inside_cluster(text: str, index: int) -> bool:
    """Whether a cut at index would separate a letter from its accent, or split an emoji."""
    if not 0 < index < len(text):
        return False
    character = text[index]
    return (
        unicodedata.category(character).startswith("M")
        or ord(character) in SKIN_TONES
        or ZERO_WIDTH_JOINER in (character, text[index - 1])
    )
