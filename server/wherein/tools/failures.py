from enum import StrEnum


class FailureCode(StrEnum):
    """Why a run or a rewrite failed. Every failed run is refunded."""

    TIMEOUT = "timeout"
    INTERRUPTED = "interrupted"
    PROVIDER_UNAVAILABLE = "provider_unavailable"
    PROVIDER_QUOTA_EXCEEDED = "provider_quota_exceeded"
    PROVIDER_REJECTED = "provider_rejected"
    INPUT_TOO_LONG = "input_too_long"
    MODEL_REFUSED = "model_refused"
    OUTPUT_TRUNCATED = "output_truncated"
    INVALID_OUTPUT = "invalid_output"
    INTERNAL_ERROR = "internal_error"


class ToolError(Exception):
    """`message` is logged, so it must contain no user text and no model output."""

    def __init__(self, code: FailureCode, message: str) -> None:
        super().__init__(message)
        self.code = code
