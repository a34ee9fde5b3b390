import re
from typing import Literal, get_args

Locale = Literal["en", "es", "de", "zh-Hans"]

SOURCE_LOCALE: Locale = "en"
LOCALES: tuple[Locale, ...] = get_args(Locale)
TRANSLATED_LOCALES = [locale for locale in LOCALES if locale != SOURCE_LOCALE]

LOCALES_BY_LANGUAGE = {locale.partition("-")[0]: locale for locale in LOCALES}
LANGUAGE_RANGE_PATTERN = re.compile(r"([a-z]+)[a-z0-9-]*(?:\s*;\s*q=([01](?:\.[0-9]*)?))?")


def negotiate_locale(accept_language: str) -> Locale:
    """Return the most preferred locale of an Accept-Language header, ignoring script and region."""
    best_locale, best_quality = SOURCE_LOCALE, 0.0
    for language, quality_text in LANGUAGE_RANGE_PATTERN.findall(accept_language.lower()):
        quality = float(quality_text or 1)
        if language in LOCALES_BY_LANGUAGE and quality > best_quality:
            best_locale, best_quality = LOCALES_BY_LANGUAGE[language], quality
    return best_locale
