import asyncio

from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.database import build_alembic_config, create_temporary_database
from wherein.core.database import create_database_engine
from wherein.core.settings import DatabaseSettings
from wherein.models.base import Base


async def test_migrations_match_models(app):
    def compare_schema(connection):
        return compare_metadata(MigrationContext.configure(connection), Base.metadata)

    async with app.state.engine.connect() as connection:
        assert await connection.run_sync(compare_schema) == []


async def test_downgrade_removes_every_table():
    async with create_temporary_database() as database_url:
        await asyncio.to_thread(command.downgrade, build_alembic_config(database_url), "base")

        engine = create_database_engine(DatabaseSettings(database_url=database_url))
        async with engine.connect() as connection:
            table_names = await connection.run_sync(lambda sync: inspect(sync).get_table_names())
        await engine.dispose()

    assert table_names == ["alembic_version"]
