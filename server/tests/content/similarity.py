"""Detects near-duplicate texts by their shared keywords. Synonyms are not detected."""

import re
from itertools import combinations

SIMILARITY_THRESHOLD = 0.6
WORD_PATTERN = re.compile(r"[a-z0-9]+")
CONTRACTION_PATTERN = re.compile(r"n't\b|'(?:s|d|m|ll|re|ve)\b")
STOP_WORD_PATTERN = re.compile(
    r"a|about|an|and|are|as|at|be|been|by|can|could|did|do|does|for|from|had|has|have|how|i|if|in"
    r"|is|it|me|mine|most|my|of|on|or|our|ours|should|that|the|this|to|us|was|we|were|what|when"
    r"|where|which|who|why|will|with|would|you|your|yours"
)
SUFFIX_PATTERN = re.compile(r"(?<=\w{3})(?:ing|ed|es|e|s)$")


def extract_keyword_stems(text):
    words = WORD_PATTERN.findall(CONTRACTION_PATTERN.sub("", text.lower()))
    return {SUFFIX_PATTERN.sub("", word) for word in words if not STOP_WORD_PATTERN.fullmatch(word)}


def calculate_jaccard_index(first_set, second_set):
    return len(first_set & second_set) / len(first_set | second_set)


def find_near_duplicates(texts):
    """Return the pairs of `texts` whose keyword stems overlap by SIMILARITY_THRESHOLD or more."""
    stems = {text: extract_keyword_stems(text) for text in texts}
    return [
        (first_text, second_text)
        for first_text, second_text in combinations(texts, 2)
        if calculate_jaccard_index(stems[first_text], stems[second_text]) >= SIMILARITY_THRESHOLD
    ]
