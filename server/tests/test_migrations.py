import pytest
from alembic import command

from dev.databases import build_alembic_config, create_temporary_database
from tests.support.migrations import list_schema_differences


@pytest.fixture
def config():
    with create_temporary_database() as database_url:
        yield build_alembic_config(database_url)


def test_migrations_match_the_models(config):
    assert list_schema_differences(config) == []


def test_migrations_can_be_reverted_and_applied_again(config):
    command.downgrade(config, "base")
    command.upgrade(config, "head")

    assert list_schema_differences(config) == []
