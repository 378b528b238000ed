from enum import StrEnum

from wherein.core.limits import MAX_DOCUMENT_LENGTH

MAX_PDF_PAGE_COUNT = 300
MAX_SCANNED_PAGE_COUNT = 40
MAX_IMAGE_MEGAPIXELS = 100
MAX_UNPACKED_MEGABYTES = 200


class ExtractionFailure(StrEnum):
    PASSWORD_PROTECTED = "password_protected"
    FILE_DAMAGED = "file_damaged"
    NO_TEXT = "no_text"
    UNKNOWN_ENCODING = "unknown_encoding"
    TOO_MANY_PAGES = "too_many_pages"
    TOO_MANY_SCANNED_PAGES = "too_many_scanned_pages"
    TOO_MUCH_TEXT = "too_much_text"
    IMAGE_TOO_LARGE = "image_too_large"
    UNPACKED_TOO_LARGE = "unpacked_too_large"
    FILE_TOO_COMPLEX = "file_too_complex"
    EXTRACTION_TIMEOUT = "extraction_timeout"
    EXTRACTION_INTERRUPTED = "extraction_interrupted"


FAILURE_LIMITS = {
    ExtractionFailure.TOO_MANY_PAGES: MAX_PDF_PAGE_COUNT,
    ExtractionFailure.TOO_MANY_SCANNED_PAGES: MAX_SCANNED_PAGE_COUNT,
    ExtractionFailure.TOO_MUCH_TEXT: MAX_DOCUMENT_LENGTH,
    ExtractionFailure.IMAGE_TOO_LARGE: MAX_IMAGE_MEGAPIXELS,
    ExtractionFailure.UNPACKED_TOO_LARGE: MAX_UNPACKED_MEGABYTES,
}


class ExtractionError(Exception):
    """`message` is logged, so it must contain no text from the file."""

    def __init__(self, code: ExtractionFailure, message: str) -> None:
        # Unpickling in the API process calls the constructor with `args`.
        super().__init__(code, message)
        self.code = code
        self.message = message


def enforce_limit(code: ExtractionFailure, name: str, value: float) -> None:
    limit = FAILURE_LIMITS[code]
    if value > limit:
        raise ExtractionError(code, f"{name} must be at most {limit}, got {value}")
