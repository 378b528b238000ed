from starlette.exceptions import HTTPException

from wherein.core.error_codes import ErrorCode
from wherein.core.schema import Schema


class ErrorResponse(Schema):
    """The app translates `code` with `params`; `message` is for developers."""

    code: ErrorCode
    message: str
    params: dict[str, str | int]


class ApiError(HTTPException):
    """A refusal with a stable code. `message` and `params` must contain no user text."""

    def __init__(
        self, status_code: int, code: ErrorCode, message: str, **params: str | int
    ) -> None:
        super().__init__(status_code, message)
        self.code = code
        self.params = params


class NotFoundError(ApiError):
    """Also raised for another user's resource, so that its existence is not disclosed."""

    def __init__(self, resource: str, resource_id: object) -> None:
        super().__init__(404, "not_found", f"{resource} {resource_id} not found", resource=resource)
