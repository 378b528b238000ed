from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from wherein.core.errors import ApiError
from wherein.core.limits import MAX_ATTACHMENT_BYTES, MAX_JSON_BODY_BYTES, MEGABYTE

MULTIPART_OVERHEAD_BYTES = 64 * 1024


def create_file_size_error() -> ApiError:
    message = f"file must be at most {MAX_ATTACHMENT_BYTES} bytes"
    return ApiError(413, "file_too_large", message, limit=MAX_ATTACHMENT_BYTES // MEGABYTE)


def check_body_size(path: str, byte_count: int) -> None:
    if path.endswith("/attachments"):
        if byte_count > MAX_ATTACHMENT_BYTES + MULTIPART_OVERHEAD_BYTES:
            raise create_file_size_error()
    elif byte_count > MAX_JSON_BODY_BYTES:
        message = f"request body must be at most {MAX_JSON_BODY_BYTES} bytes"
        raise ApiError(413, "request_too_large", message, limit=MAX_JSON_BODY_BYTES // MEGABYTE)


class BodyLimitMiddleware:
    """Refuses an oversized body while it streams. FastAPI's own limit answers in plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        declared_byte_count = int(Headers(scope=scope).get("content-length", 0))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_body_size(scope["path"], declared_byte_count)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_body_size(scope["path"], received_byte_count)
            return message

        await self.app(scope, receive_within_limit, send)
