import asyncio

from alembic import context
from sqlalchemy import Connection

from wherein.core.database import create_database_engine
from wherein.core.settings import DatabaseSettings, load_settings
from wherein.models.base import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    # The dev entry and the tests pass their settings; the alembic command reads DATABASE_URL.
    settings = context.config.attributes.get("settings") or load_settings(DatabaseSettings)
    engine = create_database_engine(settings)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(connect_and_migrate())
