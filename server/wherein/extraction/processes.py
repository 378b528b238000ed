"""Runs parsers in worker processes, so a malicious file cannot block or crash the API."""

import asyncio
import os
import pickle
import signal
import sys
from collections.abc import Callable
from contextlib import suppress
from functools import partial
from pathlib import Path
from typing import ParamSpec, TypeVar, cast

from wherein.extraction.failures import ExtractionError, ExtractionFailure

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")

SERVER_DIRECTORY = Path(__file__).parents[2]


async def execute_worker(request: bytes) -> bytes:
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "wherein.extraction.worker"),
        stdin=asyncio.subprocess.PIPE,
        stdout=asyncio.subprocess.PIPE,
        cwd=SERVER_DIRECTORY,
    )
    try:
        response, _ = await process.communicate(request)
    finally:
        if process.returncode is None:
            process.kill()
        if process.returncode != 0:
            # The worker's process group may still contain a Tesseract process.
            with suppress(ProcessLookupError, PermissionError):
                os.killpg(process.pid, signal.SIGKILL)
    if process.returncode == -signal.SIGALRM:
        raise ExtractionError(ExtractionFailure.EXTRACTION_TIMEOUT, "worker reached its timeout")
    if process.returncode != 0:
        message = f"worker exited with code {process.returncode}"
        raise ExtractionError(ExtractionFailure.FILE_TOO_COMPLEX, message)
    return response


class WorkerPool:
    """Starts a new process for each call, at most `size` at a time, in arrival order."""

    def __init__(self, size: int) -> None:
        self.size = size
        self.semaphore = asyncio.Semaphore(size)

    async def call_function(
        self,
        function: Callable[Parameters, ResultT],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> ResultT:
        async with self.semaphore:
            response = await execute_worker(pickle.dumps(partial(function, *args, **kwargs)))
        outcome = pickle.loads(response)
        if isinstance(outcome, ExtractionError):
            raise outcome
        return cast(ResultT, outcome)


# Two pools, so that a Word file does not wait behind other users' scanned pages.
PARSER_POOL = WorkerPool(size=3)
OCR_POOL = WorkerPool(size=min(4, max(1, (os.cpu_count() or 1) - 1)))
