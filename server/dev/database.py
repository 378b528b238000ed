"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import asyncio
import secrets
import tempfile
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine

from dev.settings import SERVER_DIRECTORY, DevSettings
from wherein.core.database import build_driver_url
from wherein.core.settings import DatabaseSettings


def connect_to_maintenance_database(database_url: str) -> AsyncConnection:
    url = build_driver_url(database_url).set(database="postgres")
    return create_async_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()


def build_alembic_config(database_url: str) -> Config:
    settings = DatabaseSettings(database_url=database_url)
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"settings": settings})


async def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and apply all migrations."""
    name = make_url(database_url).database or ""
    async with connect_to_maintenance_database(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not await connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            await connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )
    await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), "head")


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    """Yield the URL of a new, migrated database on the server that DATABASE_URL names."""
    name = f"wherein_temporary_{secrets.token_hex(6)}"
    server_url = make_url(DevSettings().database_url)
    database_url = server_url.set(database=name).render_as_string(hide_password=False)
    await prepare_database(database_url)
    try:
        yield database_url
    finally:
        async with connect_to_maintenance_database(database_url) as connection:
            await connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


@asynccontextmanager
async def create_temporary_settings() -> AsyncIterator[DevSettings]:
    """Yield settings with a temporary database and file directory."""
    async with create_temporary_database() as database_url:
        with tempfile.TemporaryDirectory() as directory:
            # Tests and benchmarks must not call a provider that a developer's .env names.
            yield DevSettings(
                database_url=database_url, storage_directory=Path(directory), ai_base_url=None
            )
