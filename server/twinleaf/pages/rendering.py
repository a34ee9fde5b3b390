from gettext import NullTranslations
from pathlib import Path

from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined

SECURITY_HEADERS = {
    # The pages run no script and load nothing from another origin.
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}


def create_environment(translations: NullTranslations) -> Environment:
    environment = Environment(
        loader=FileSystemLoader(Path(__file__).parent / "templates"),
        extensions=["jinja2.ext.i18n"],
        autoescape=True,
        undefined=StrictUndefined,
    )
    environment.policies["ext.i18n.trimmed"] = True
    # The i18n extension adds this method at run time.
    environment.install_gettext_translations(translations, newstyle=True)  # type: ignore[attr-defined]
    return environment


ENVIRONMENT = create_environment(NullTranslations())


def render_page(template_name: str, status_code: int = 200, **variables: object) -> HTMLResponse:
    html = ENVIRONMENT.get_template(template_name).render(variables)
    return HTMLResponse(html, status_code, SECURITY_HEADERS)
