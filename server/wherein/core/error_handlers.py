"""Converts every exception into an ErrorResponse."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from wherein.core.errors import ApiError, ErrorResponse

logger = logging.getLogger(__name__)

UNAVAILABILITY_ERRORS = (OSError, OperationalError, InterfaceError, PoolTimeoutError)


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.detail, params=error.params)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    if isinstance(error, ApiError):
        return build_error_response(error)
    if error.status_code == 404:
        return build_error_response(ApiError(404, "not_found", error.detail))
    return build_error_response(ApiError(error.status_code, "invalid_request", error.detail))


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    detail = error.errors()[0]
    field = ".".join(str(part) for part in detail["loc"])
    message = f"{field}: {detail['msg']}"
    return build_error_response(ApiError(422, "invalid_request", message, field=field))


async def handle_unavailable_dependency(_request: Request, error: Exception) -> JSONResponse:
    logger.error("The database or the file storage is unavailable", exc_info=error)
    message = "the database or the file storage is unavailable"
    return build_error_response(ApiError(503, "service_unavailable", message))


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    return build_error_response(ApiError(500, "internal_error", "unexpected server error"))


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    for error_type in UNAVAILABILITY_ERRORS:
        app.exception_handler(error_type)(handle_unavailable_dependency)
    app.exception_handler(Exception)(handle_unexpected_error)
