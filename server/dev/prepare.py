"""Creates, migrates and seeds the development database, then prints the demo logins."""

import asyncio
from datetime import UTC, datetime

from dev.app import build_dev_settings
from dev.databases import (
    DATABASE_URL,
    SERVER_DIRECTORY,
    create_database_if_missing,
    migrate_database,
)
from dev.demo.seed import DEMO_EMAILS_BY_NAME, DEMO_PASSWORD, seed_demo_couple

settings = build_dev_settings(DATABASE_URL, SERVER_DIRECTORY / ".media")

if __name__ == "__main__":
    create_database_if_missing(DATABASE_URL)
    migrate_database(DATABASE_URL)
    asyncio.run(seed_demo_couple(settings, datetime.now(UTC)))
    print(f"Demo logins: {' and '.join(DEMO_EMAILS_BY_NAME.values())}, password {DEMO_PASSWORD}")
