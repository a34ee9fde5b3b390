from functools import cache
from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined

from twinleaf.core.locales import Locale
from twinleaf.core.translations import load_translations


@cache
def load_environment(template_directory: Path, locale: Locale) -> Environment:
    """Templates get `_()`, `{% trans %}` and the global `locale`."""
    environment = Environment(
        loader=FileSystemLoader(template_directory),
        extensions=["jinja2.ext.i18n"],
        autoescape=True,
        undefined=StrictUndefined,
    )
    environment.globals["locale"] = locale
    environment.policies["ext.i18n.trimmed"] = True
    # The i18n extension adds this method at run time.
    environment.install_gettext_translations(load_translations(locale), newstyle=True)  # type: ignore[attr-defined]
    return environment
