"""Logging that omits user text: an unfiled invention is a secret."""

import logging
import traceback
from logging.config import dictConfig


def format_exception_chain(error: BaseException) -> str:
    """Format the frames and type of each exception. Messages can quote user text."""
    frames = "".join(traceback.format_tb(error.__traceback__))
    summary = f"{frames}{type(error).__module__}.{type(error).__qualname__}"
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__]
    return "\nCaused by:\n".join(
        [summary, *(format_exception_chain(cause) for cause in causes if cause)]
    )


def remove_exception_messages(record: logging.LogRecord) -> bool:
    if record.exc_info and record.exc_info[1]:
        record.exc_text = format_exception_chain(record.exc_info[1])
        record.exc_info = None
    return True


def remove_query_string(record: logging.LogRecord) -> bool:
    """Remove the query string, which holds the project search text, from an access log record."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            value.partition("?")[0] if isinstance(value, str) else value for value in record.args
        )
    return True


def configure_logging(access_log_level: int = logging.INFO) -> None:
    dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
            "handlers": {
                "stderr": {
                    "class": "logging.StreamHandler",
                    "formatter": "plain",
                    "filters": [remove_exception_messages],
                }
            },
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                "wherein": {"level": "INFO"},
                "uvicorn": {"level": "INFO", "handlers": [], "propagate": True},
                "uvicorn.access": {
                    "level": access_log_level,
                    "handlers": [],
                    "propagate": True,
                    "filters": [remove_query_string],
                },
            },
        }
    )
