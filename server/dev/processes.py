"""Runs servers on loopback for the tests and benchmarks that need real sockets or processes."""

import asyncio
import os
import socket
import sys
from collections.abc import AsyncIterator, Awaitable, Callable, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

import uvicorn
from fastapi import FastAPI

from dev.settings import SERVER_DIRECTORY, DevSettings

POLL_INTERVAL_SECONDS = 0.05
WAIT_TIMEOUT_SECONDS = 90
PRODUCTION_ARGUMENTS = ["-m", "uvicorn", "wherein.main:app"]


@dataclass(frozen=True)
class ServerProcess:
    process: asyncio.subprocess.Process
    url: str
    log_path: Path


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


async def wait_until(condition: Callable[[], Awaitable[object]]) -> None:
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            if await condition():
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def is_listening(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


@asynccontextmanager
async def serve_app(app: FastAPI) -> AsyncIterator[str]:
    """Serve `app` in this process, and yield its URL."""
    port = find_free_port()
    config = uvicorn.Config(app, port=port, log_config=None, timeout_graceful_shutdown=1)
    server = uvicorn.Server(config)
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: is_listening(port))
    try:
        yield f"http://127.0.0.1:{port}"
    finally:
        server.should_exit = True
        await task


@asynccontextmanager
async def start_server_process(
    arguments: list[str], directory: Path, environment: Mapping[str, str]
) -> AsyncIterator[ServerProcess]:
    """Run `python <arguments> --port N` in `directory`, where it finds no developer's .env."""
    port = find_free_port()
    log_path = directory / f"server-{port}.log"
    with log_path.open("wb") as log_file:
        process = await asyncio.create_subprocess_exec(
            *[sys.executable, *arguments, "--port", str(port)],
            cwd=directory,
            env={**os.environ, "PYTHONPATH": str(SERVER_DIRECTORY), **environment},
            stdout=log_file,
            stderr=log_file,
        )
    try:
        await wait_until(lambda: is_listening(port))
        yield ServerProcess(process, f"http://127.0.0.1:{port}", log_path)
    finally:
        if process.returncode is None:
            process.kill()
            await process.wait()


def build_production_environment(
    database_url: str, provider_url: str, smtp_port: int
) -> dict[str, str]:
    """The smallest configuration of the production entry, with local services."""
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": DevSettings().secret_key.get_secret_value(),
        "STORAGE_DIRECTORY": "files",
        "AI_BASE_URL": provider_url,
        "AI_API_KEY": "unused",
        "AI_MODEL": "local-model",
        "AI_PROVIDER_NAME": "Local provider",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "Wherein <sign-in@example.com>",
    }
