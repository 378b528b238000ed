"""Starts the API for development: `python -m dev --port 8000`."""

import argparse
import asyncio
import logging
import signal
from contextlib import suppress

import uvicorn
from sqlalchemy.exc import DBAPIError

from dev.app import create_dev_app, create_dev_services
from dev.database import (
    connect_to_maintenance_database,
    create_temporary_settings,
    prepare_database,
)
from dev.demo_account import DEMO_EMAIL, seed_demo_account
from dev.settings import DevSettings
from wherein.core.logging import configure_logging


async def require_postgresql(database_url: str) -> None:
    try:
        async with connect_to_maintenance_database(database_url):
            return
    except (OSError, DBAPIError) as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        raise SystemExit(
            f"Cannot connect to PostgreSQL ({cause}). Start it, or set DATABASE_URL, "
            "for example to postgresql://USER:PASSWORD@localhost/wherein."
        ) from None


async def serve_api(settings: DevSettings, host: str, port: int) -> None:
    app = create_dev_app(settings, create_dev_services(settings))
    await seed_demo_account(app.state.context)
    print(f"The API listens on port {port}.")
    print(f"Sign in as {DEMO_EMAIL} or with any address; the code is printed here.", flush=True)
    # A run that the short shutdown timeout interrupts is refunded after the next start.
    config = uvicorn.Config(
        app, host=host, port=port, log_config=None, log_level="warning", timeout_graceful_shutdown=1
    )
    await uvicorn.Server(config).serve()


async def run_dev_server(host: str, port: int, is_temporary: bool) -> None:
    settings = DevSettings()
    await require_postgresql(settings.database_url)
    if not is_temporary:
        await prepare_database(settings.database_url)
        await serve_api(settings, host, port)
        return
    async with create_temporary_settings() as temporary_settings:
        await serve_api(temporary_settings, host, port)


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument("--host", default="0.0.0.0", help="default: all interfaces, for phones")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument(
        "--temporary", action="store_true", help="use the sample model, and delete all data on exit"
    )
    arguments = parser.parse_args()
    configure_logging(access_log_level=logging.WARNING)
    # uvicorn re-raises the signal after its shutdown, which would skip the temporary cleanup.
    if arguments.temporary:
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            signal.signal(signal_number, lambda *_: None)
    with suppress(KeyboardInterrupt):
        asyncio.run(run_dev_server(arguments.host, arguments.port, arguments.temporary))


if __name__ == "__main__":
    main()
