import httpx
import pytest
from sqlalchemy import delete

from dev.app import create_dev_app, create_dev_services
from dev.database import create_temporary_database
from dev.settings import DevSettings
from tests.support.accounts import sign_in
from wherein.models.base import Base


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database() as url:
        yield url


@pytest.fixture
def settings(database_url, tmp_path):
    """Mutable: a test may lower a limit or a timeout before its requests."""
    return DevSettings(
        _env_file=None,
        database_url=database_url,
        storage_directory=tmp_path / "files",
        ai_base_url=None,
        sample_latency_seconds=0,
    )


@pytest.fixture
def services(settings):
    return create_dev_services(settings)


@pytest.fixture
async def app(settings, services):
    app = create_dev_app(settings, services)
    yield app
    async with app.state.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(delete(table))
    await app.state.engine.dispose()


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def session(context):
    async with context.create_session() as session:
        yield session


@pytest.fixture
def create_client(app):
    """A request through these clients returns after its background tasks have finished."""
    return lambda: httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://test")


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
async def account(create_client):
    return await sign_in(create_client(), "inventor@example.com")


@pytest.fixture
async def other_account(create_client):
    return await sign_in(create_client(), "other@example.com")
