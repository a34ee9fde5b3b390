"""The gettext catalogues of pushes, mail and HTML pages. See docs/languages.md."""

from functools import cache
from gettext import GNUTranslations, NullTranslations
from io import BytesIO
from pathlib import Path

from babel.messages.catalog import Catalog
from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po

from twinleaf.core.locales import SOURCE_LOCALE, Locale


def get_catalog_path(locale: Locale) -> Path:
    return Path(__file__).parents[1] / "translations" / f"{locale}.po"


def read_catalog(locale: Locale) -> Catalog:
    with get_catalog_path(locale).open("rb") as file:
        return read_po(file, abort_invalid=True)


@cache
def load_translations(locale: Locale) -> NullTranslations:
    """Compile the catalogue in memory, so that there is no .mo file to build."""
    if locale == SOURCE_LOCALE:
        return NullTranslations()
    compiled_catalog = BytesIO()
    write_mo(compiled_catalog, read_catalog(locale))
    compiled_catalog.seek(0)
    return GNUTranslations(compiled_catalog)


def N_(message: str) -> str:
    """Mark `message` for extraction, under gettext's usual name. It is translated later."""
    return message
