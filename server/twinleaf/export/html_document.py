"""Writes the archive's index.html, one batch of records at a time."""

from base64 import b64encode
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from functools import cache
from pathlib import Path
from typing import Any
from zoneinfo import ZoneInfo

from anyio import AsyncFile, to_thread
from babel import Locale
from babel.dates import format_date, format_time
from babel.numbers import format_currency

from twinleaf.core.templates import load_environment
from twinleaf.export.archive import get_archive_path
from twinleaf.export.download import SpooledFile, finish_file
from twinleaf.export.html_sections import list_sections
from twinleaf.export.snapshot import Snapshot
from twinleaf.pages import rendering
from twinleaf.records.schemas import RecordRow
from twinleaf.users.service import load_locale

ASSET_DIRECTORY = Path(rendering.__file__).parent / "assets"
TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"


@dataclass(frozen=True)
class Formatter:
    locale: Locale
    time_zone: ZoneInfo

    def format_date(self, value: date | datetime) -> str:
        local_value = value.astimezone(self.time_zone) if isinstance(value, datetime) else value
        return format_date(local_value, "long", self.locale)

    def format_time(self, instant: datetime) -> str:
        return format_time(instant, "short", self.time_zone, self.locale)

    def format_amount(self, amount: Decimal, currency: str) -> str:
        return format_currency(amount, currency, locale=self.locale, decimal_quantization=False)


@cache
def encode_asset(file_name: str) -> str:
    """Return an asset of the public pages in base64."""
    return b64encode((ASSET_DIRECTORY / file_name).read_bytes()).decode()


async def load_template_variables(snapshot: Snapshot, locale: Locale) -> dict[str, object]:
    details = await snapshot.load_details()
    formatter = Formatter(locale, ZoneInfo(details.user.time_zone))
    return {
        "details": details,
        "names": {member.id: member.display_name or "" for member in details.members},
        "unseen_ids": {item["record_id"] for item in await snapshot.load_records("unseen_items")},
        "format_date": formatter.format_date,
        "format_time": formatter.format_time,
        "format_amount": formatter.format_amount,
        "get_archive_path": get_archive_path,
        "encode_asset": encode_asset,
    }


def render_rows(render_row: Callable[[RecordRow], str], rows: list[RecordRow]) -> str:
    """Add nothing around a batch: its boundaries depend on the partner's private records."""
    return "".join(map(render_row, rows))


async def write_html_document(snapshot: Snapshot, file: AsyncFile[bytes]) -> SpooledFile:
    locale = await load_locale(snapshot.session, snapshot.member.user_id)
    environment = load_environment(TEMPLATE_DIRECTORY, locale)
    variables = await load_template_variables(snapshot, Locale.parse(locale, sep="-"))
    # A template's macros are attributes of its module.
    layout: Any = environment.get_template("layout.html").make_module(variables)
    entries: Any = environment.get_template("entries.html").make_module(variables)

    await file.write(layout.render_start().encode())
    written_sections = []
    for section, batches in list_sections(snapshot).items():
        async for rows in batches:
            if section not in written_sections:
                written_sections.append(section)
                await file.write(layout.render_heading(section).encode())
            html = await to_thread.run_sync(
                render_rows, getattr(entries, f"render_{section}"), rows
            )
            await file.write(html.encode())
    await file.write(layout.render_end(written_sections).encode())
    return await finish_file(file)
