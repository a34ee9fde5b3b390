"""Writes the JSON of `DataExport` in batches, so that its size does not affect other requests."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import date
from functools import cache
from typing import Any
from uuid import UUID

from anyio import AsyncFile
from pydantic import TypeAdapter

from twinleaf.export.download import SpooledFile, finish_file
from twinleaf.export.schemas import DataExport
from twinleaf.export.snapshot import Snapshot
from twinleaf.records.schemas import RecordRow
from twinleaf.registry import RECORD_TYPES
from twinleaf.sync.photo_keys import list_couple_photo_keys, list_record_photo_keys


@dataclass(frozen=True)
class ExportDocument:
    file: SpooledFile
    photo_keys: list[UUID]


async def write_document(snapshot: Snapshot, file: AsyncFile[bytes]) -> ExportDocument:
    details = await snapshot.load_details()
    photo_keys = [profile.photo_key for profile in details.members if profile.photo_key]
    photo_keys += list_couple_photo_keys(details.couple)
    answered_dates: set[date] = set()

    async def collect_references(table_name: str) -> AsyncIterator[list[RecordRow]]:
        async for rows in snapshot.stream_records(table_name):
            photo_keys.extend(list_record_photo_keys({table_name: rows}))
            if table_name == "answers":
                answered_dates.update(row["question_date"] for row in rows)
            yield rows

    details_json = details.model_dump_json(indent=2, exclude={*RECORD_TYPES, "daily_questions"})
    await file.write(details_json.removesuffix("\n}").encode())
    for table_name in RECORD_TYPES:
        await write_list_field(file, table_name, collect_references(table_name))
    await write_list_field(file, "daily_questions", snapshot.stream_questions(answered_dates))
    await file.write(b"\n}\n")
    # The cover can also be a photo of a memory.
    return ExportDocument(await finish_file(file), list(dict.fromkeys(photo_keys)))


@cache
def get_field_adapter(field_name: str) -> TypeAdapter[Any]:
    annotation: Any = DataExport.model_fields[field_name].annotation
    return TypeAdapter(annotation)


async def write_list_field(
    file: AsyncFile[bytes], field_name: str, batches: AsyncIterator[list[Any]]
) -> None:
    """Append the field `field_name` of `DataExport` to the unclosed JSON object in `file`."""
    await file.write(f',\n  "{DataExport.model_fields[field_name].alias}": ['.encode())
    separator = b""
    async for batch in batches:
        if batch:
            array = get_field_adapter(field_name).dump_json(batch, indent=2, by_alias=True)
            items = array.removeprefix(b"[").removesuffix(b"\n]")
            await file.write(separator + items.replace(b"\n", b"\n  "))
            separator = b","
    await file.write(b"\n  ]")
