"""The vocabulary that docs/principles.md excludes from prompts and notifications."""

import re
from functools import cache
from pathlib import Path

# One file per translated locale, with one term a line. A final `*` marks a stem.
TERMS_DIRECTORY = Path(__file__).with_name("excluded_vocabulary")

# Each pattern matches whole words, ignoring case.
EXCLUDED_PATTERNS_BY_TOPIC = {
    "dating": (
        r"dating|(?:first|blind|a) date|date night|match(?:es|ed|mak\w+)?|swip\w+|singles|crush"
        r"|flirt\w*|hook[- ]?ups?|soul ?mates?|compatib\w+|chemistry|red flags?|ex|exes"
    ),
    "sexual": r"sex\w*|erotic\w*|seduc\w+|naked|nudes?|turn-ons?|intima\w+",
    "therapy": (
        r"therap\w+|counsel\w+|psych\w+|trauma\w*|trigger\w*|heal(?:s|ed|ing)?|cop(?:e|es|ing)"
        r"|boundar\w+|attachment|toxic\w*|gaslight\w*|narcissis\w+|codependen\w+|vulnerab\w+"
        r"|validat\w+|resent\w*|conflicts?|mindful\w*|well-?being|wellness|inner child"
        r"|self-(?:care|esteem|worth)|love languages?|safe space"
    ),
    "medical": (
        r"medic\w+|clinic\w*|diagnos\w+|symptoms?|disorders?|diseases?|illness\w*|treatments?"
        r"|prescri\w+|doctors?|hospitals?|(?:un)?health\w*|mental\w*|anxi\w+|depress\w+"
        r"|stress\w*|addict\w*|diets?|pregnan\w+|fertility"
    ),
    "gender and marriage": r"husbands?|wife|wives|(?:boy|girl)friends?|marri\w+|marry|weddings?",
}


def find_excluded_terms(text):
    return [
        term
        for pattern in EXCLUDED_PATTERNS_BY_TOPIC.values()
        for term in re.findall(rf"\b(?:{pattern})\b", text, re.IGNORECASE)
    ]


@cache
def compile_excluded_pattern(locale):
    terms = (TERMS_DIRECTORY / f"{locale}.txt").read_text(encoding="utf-8").splitlines()
    pattern = "|".join(re.escape(term).replace(r"\*", r"\w*") for term in terms)
    # Chinese has no word boundaries, so its terms match as substrings.
    return re.compile(pattern if locale == "zh-Hans" else rf"\b(?:{pattern})\b", re.IGNORECASE)


def find_translated_excluded_terms(text, locale):
    return compile_excluded_pattern(locale).findall(text)
