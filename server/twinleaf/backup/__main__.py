"""Backs up and restores photos while the API runs. See docs/backup-and-restore.md."""

import argparse
import asyncio
import sys

from twinleaf.backup.photos import BackupError, begin_backup, dump_photos, restore_photos
from twinleaf.core.blob_store import StorageError
from twinleaf.core.clock import SystemClock
from twinleaf.core.context import StorageContext
from twinleaf.core.database import Database
from twinleaf.core.settings import Settings
from twinleaf.gateways.blob_store import create_blob_store


async def run_command(command: str) -> None:
    settings = Settings()
    database = Database(settings.DATABASE_URL)
    context = StorageContext(database, create_blob_store(settings), SystemClock())
    try:
        match command:
            case "begin":
                await begin_backup(context)
            case "dump-photos":
                await dump_photos(context, sys.stdout.buffer)
            case "restore-photos":
                await restore_photos(context, sys.stdin.buffer)
    finally:
        await database.close_pools()


parser = argparse.ArgumentParser(prog="python -m twinleaf.backup", description=__doc__)
commands = parser.add_subparsers(dest="command", required=True)
commands.add_parser("begin", help="postpone the deletion of photos until dump-photos ends")
commands.add_parser("dump-photos", help="write a tar archive to standard output")
commands.add_parser("restore-photos", help="read a tar archive from standard input")
try:
    asyncio.run(run_command(parser.parse_args().command))
except (BackupError, StorageError) as error:
    sys.exit(str(error))
