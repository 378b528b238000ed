"""Assembles the FastAPI application from the settings and services of an entry point."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware

from wherein import client_config, health, triz_parameters
from wherein.accounts.router import router as accounts_router
from wherein.attachments.router import router as attachments_router
from wherein.context import AppContext, Services
from wherein.core.body_limit import BodyLimitMiddleware
from wherein.core.database import create_database_engine, create_session_factory
from wherein.core.error_handlers import register_error_handlers
from wherein.core.errors import ErrorResponse
from wherein.core.response_headers import PrivateResponseMiddleware
from wherein.core.settings import Settings
from wherein.credits.router import router as credits_router
from wherein.documents.router import router as documents_router
from wherein.draft_checks.router import router as draft_checks_router
from wherein.exports.router import router as exports_router
from wherein.jobs import run_jobs_periodically
from wherein.projects.router import router as projects_router
from wherein.runs.router import router as runs_router
from wherein.subscriptions.router import router as subscriptions_router

ROUTERS = (
    runs_router,
    accounts_router,
    projects_router,
    attachments_router,
    documents_router,
    exports_router,
    draft_checks_router,
    credits_router,
    subscriptions_router,
    client_config.router,
    triz_parameters.router,
    health.router,
)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # Checking a long draft triggers a full collection, which need not scan the imported modules.
    gc.freeze()
    jobs_task = asyncio.create_task(run_jobs_periodically(app.state.context))
    yield
    jobs_task.cancel()
    with suppress(asyncio.CancelledError):
        await jobs_task
    await app.state.engine.dispose()


def build_api() -> FastAPI:
    """Build the routes alone, which is enough to generate the OpenAPI file."""
    app = FastAPI(
        title="Wherein",
        version="1.0.0",
        lifespan=manage_lifespan,
        responses={"default": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        docs_url=None,
        redoc_url=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(PrivateResponseMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=8192, compresslevel=3)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = build_api()
    app.state.engine = create_database_engine(settings)
    app.state.context = AppContext(settings, services, create_session_factory(app.state.engine))
    return app
