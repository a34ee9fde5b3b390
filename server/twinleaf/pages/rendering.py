from pathlib import Path
from typing import Annotated

from fastapi import Depends, Header
from fastapi.responses import HTMLResponse

from twinleaf.core.locales import Locale, negotiate_locale
from twinleaf.core.templates import load_environment

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"
PAGE_HEADERS = {
    # The pages run no script and load nothing from another origin.
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "Vary": "Accept-Language",
}


async def get_browser_locale(accept_language: Annotated[str, Header()] = "") -> Locale:
    return negotiate_locale(accept_language)


BrowserLocaleDep = Annotated[Locale, Depends(get_browser_locale)]


def render_page(
    template_name: str, locale: Locale, status_code: int = 200, **variables: object
) -> HTMLResponse:
    template = load_environment(TEMPLATE_DIRECTORY, locale).get_template(template_name)
    return HTMLResponse(template.render(variables), status_code, PAGE_HEADERS)
