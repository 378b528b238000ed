import os
import signal
import sys

import pytest

from wherein.extraction.failures import ExtractionError
from wherein.extraction.processes import WorkerPool


async def get_failure_code(function, *arguments):
    with pytest.raises(ExtractionError) as raised:
        await WorkerPool(1).call_function(function, *arguments)
    return raised.value.code


async def test_worker_has_lower_priority_than_the_api():
    assert await WorkerPool(1).call_function(os.nice, 0) == min(os.nice(0) + 10, 19)


async def test_crashed_worker_fails_the_call():
    assert await get_failure_code(os.abort) == "file_too_complex"


async def test_expired_worker_timer_is_reported_as_a_timeout():
    assert await get_failure_code(signal.raise_signal, signal.SIGALRM) == "extraction_timeout"


@pytest.mark.skipif(sys.platform != "linux", reason="only Linux enforces the memory limit")
async def test_allocation_past_the_memory_limit_fails_the_call():
    assert await get_failure_code(bytearray, 3 * 1024**3) == "file_too_complex"
