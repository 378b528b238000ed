from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from wherein.core.settings import DatabaseSettings

SessionFactory = async_sessionmaker[AsyncSession]


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+asyncpg")


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        pool_pre_ping=True,
        # Statement parameters contain invention text, which must not reach an error message.
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)
