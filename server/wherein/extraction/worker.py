"""The worker process: reads one pickled call from stdin and writes its outcome to stdout."""

import logging
import os
import pickle
import resource
import signal
import sys

from wherein.core.limits import MEGABYTE
from wherein.core.logging import configure_logging
from wherein.extraction.failures import ExtractionError, ExtractionFailure

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 180
MAX_MEMORY_BYTES = 2048 * MEGABYTE
NICENESS = 10


def restrict_process() -> None:
    # Tesseract inherits the process group, the priority and the memory limit.
    os.setpgrp()
    os.nice(NICENESS)
    # The worker enforces its own timeout, which then holds even if the API process is killed.
    signal.alarm(TIMEOUT_SECONDS)
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))


def execute_call() -> object:
    try:
        return pickle.load(sys.stdin.buffer)()
    except ExtractionError as error:
        return error
    except MemoryError:
        message = f"memory must be at most {MAX_MEMORY_BYTES} bytes"
        return ExtractionError(ExtractionFailure.FILE_TOO_COMPLEX, message)
    except Exception:
        logger.exception("Worker call failed unexpectedly")
        return ExtractionError(ExtractionFailure.EXTRACTION_INTERRUPTED, "worker call failed")


if __name__ == "__main__":
    restrict_process()
    configure_logging()
    # pypdf's warnings quote the content of the file.
    logging.getLogger("pypdf").setLevel(logging.CRITICAL)
    pickle.dump(execute_call(), sys.stdout.buffer)
