"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import os
import secrets
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from twinleaf.core.database import build_conninfo, build_sqlalchemy_url

SERVER_DIRECTORY = Path(__file__).parent.parent
DATABASE_URL = os.environ.get("DATABASE_URL") or "postgresql://localhost:5432/twinleaf_dev"


def build_database_url(database_name: str) -> str:
    url = make_url(DATABASE_URL).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def connect_to_server() -> psycopg.Connection:
    conninfo = build_conninfo(build_sqlalchemy_url(build_database_url("postgres")))
    try:
        return psycopg.connect(conninfo, autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition(": ")[2].strip()
        address = make_url(DATABASE_URL)
        sys.exit(f"Cannot reach PostgreSQL at {address} ({reason}). Start it or set DATABASE_URL.")


def create_database_if_missing(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_server() as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_empty_database() -> Iterator[str]:
    """Yield the URL of a new database without tables, and drop it afterwards."""
    name = f"twinleaf_test_{secrets.token_hex(6)}"
    database_url = build_database_url(name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_server() as connection:
            connection.execute(
                sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name))
            )


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it afterwards."""
    with create_empty_database() as database_url:
        migrate_database(database_url)
        yield database_url
