"""The public HTML pages, which app stores require."""

import math
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Form
from fastapi.responses import FileResponse, HTMLResponse

from twinleaf.auth.codes import issue_code, verify_code
from twinleaf.auth.schemas import normalize_code
from twinleaf.core.context import ContextDep
from twinleaf.core.errors import ApiError
from twinleaf.core.locales import Locale
from twinleaf.pages.rendering import BrowserLocaleDep, render_page
from twinleaf.pages.schemas import DeletionForm, translate_confirmation
from twinleaf.pages.service import unpair_and_delete_account
from twinleaf.photos.cleanup import delete_released_photos
from twinleaf.rate_limits.dependencies import ClientAddressDep, limit_client_address

ASSET_PATHS_BY_NAME = {path.name: path for path in (Path(__file__).parent / "assets").iterdir()}

router = APIRouter(include_in_schema=False)


@router.get("/page-assets/{name}")
async def get_page_asset(name: str) -> FileResponse:
    if name not in ASSET_PATHS_BY_NAME:
        raise ApiError(404, "not_found", "name is not a page asset")
    return FileResponse(ASSET_PATHS_BY_NAME[name], headers={"Cache-Control": "max-age=3600"})


@router.get("/privacy")
async def get_privacy_page(context: ContextDep, locale: BrowserLocaleDep) -> HTMLResponse:
    return render_page(
        "privacy.html",
        locale,
        operator_name=context.settings.OPERATOR_NAME,
        operator_contact=context.settings.OPERATOR_CONTACT,
    )


@router.get("/delete-account")
async def get_deletion_page(locale: BrowserLocaleDep) -> HTMLResponse:
    return render_page("deletion_request.html", locale, email="", error=None)


@router.post("/delete-account")
async def submit_deletion_form(
    form: Annotated[DeletionForm, Form()],
    context: ContextDep,
    client_address: ClientAddressDep,
    locale: BrowserLocaleDep,
    background_tasks: BackgroundTasks,
) -> HTMLResponse:
    """No response depends on whether the address has an account."""
    email = form.parse_email()
    if email is None:
        return render_page(
            "deletion_request.html", locale, 422, email=form.email, error="invalid_email"
        )
    if form.step == "confirmation" and not form.is_confirmed(locale):
        return render_form_error(form, locale, 422, "not_confirmed")

    try:
        if form.step == "request":
            await issue_code(context, email, locale, client_address)
            return render_page(
                "deletion_confirmation.html",
                locale,
                email=email,
                code="",
                word=translate_confirmation(locale),
                error=None,
            )
        await limit_client_address(context, client_address)
        await verify_code(context, email, normalize_code(form.code), client_address)
        await unpair_and_delete_account(context, email)
    except ApiError as error:
        retry_after_seconds = int((error.headers or {}).get("Retry-After", 0))
        return render_form_error(
            form, locale, error.status_code, error.body.code, retry_after_seconds
        )
    background_tasks.add_task(delete_released_photos, context)
    return render_page("deletion_result.html", locale, email=email)


def render_form_error(
    form: DeletionForm, locale: Locale, status_code: int, error: str, retry_after_seconds: int = 0
) -> HTMLResponse:
    return render_page(
        f"deletion_{form.step}.html",
        locale,
        status_code,
        email=form.email,
        code=form.code,
        word=translate_confirmation(locale),
        error=error,
        retry_after_minutes=math.ceil(retry_after_seconds / 60),
    )
