"""Adds the source's new messages to each gettext catalogue, and removes the unused ones."""

from pathlib import Path

from babel.messages.catalog import Catalog
from babel.messages.extract import extract_from_dir
from babel.messages.pofile import write_po

from twinleaf.core.locales import TRANSLATED_LOCALES, Locale
from twinleaf.core.translations import get_catalog_path, read_catalog

SOURCE_DIRECTORY = Path(__file__).parents[1] / "twinleaf"


def extract_template() -> Catalog:
    template = Catalog()
    for file_name, line_number, message, comments, context in extract_from_dir(
        SOURCE_DIRECTORY,
        method_map=[("**.py", "python"), ("**.html", "jinja2")],
        options_map={"**.html": {"trimmed": "true", "newstyle_gettext": "true", "silent": "false"}},
    ):
        locations = [(file_name, line_number)]
        template.add(message, locations=locations, auto_comments=comments, context=context)
    return template


def update_catalog(locale: Locale, template: Catalog) -> None:
    path = get_catalog_path(locale)
    if path.exists():
        catalog = read_catalog(locale)
    else:
        catalog = Catalog(
            locale.replace("-", "_"), header_comment="", project="Twinleaf", fuzzy=False
        )
    catalog.update(template, no_fuzzy_matching=True, update_creation_date=False)
    with path.open("wb") as file:
        write_po(file, catalog, width=100, ignore_obsolete=True, include_lineno=False)


def main() -> None:
    template = extract_template()
    for locale in TRANSLATED_LOCALES:
        update_catalog(locale, template)


if __name__ == "__main__":
    main()
