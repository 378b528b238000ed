"""Refuses an edit that would grow a document past a limit."""

from collections.abc import Callable

from wherein.core.error_codes import ErrorCode
from wherein.core.errors import ApiError
from wherein.core.limits import (
    MAX_BLOCK_LENGTH,
    MAX_DOCUMENT_LENGTH,
    MAX_EDITED_CLAIM_COUNT,
    MAX_PARAGRAPH_COUNT,
)
from wherein.core.text_length import validate_text_length
from wherein.patent.draft import Draft
from wherein.patent.editing.blocks import DocumentBody, list_claim_ids


def compute_length(body: DocumentBody) -> int:
    return sum(len(block.text) for block in body.blocks)


def count_claims(body: DocumentBody) -> int:
    return len(list_claim_ids(body))


def count_paragraphs(body: DocumentBody) -> int:
    return len(body.paragraphs) if isinstance(body, Draft) else 0


LIMITS_BY_ERROR_CODE: dict[ErrorCode, tuple[Callable[[DocumentBody], int], int]] = {
    "document_too_long": (compute_length, MAX_DOCUMENT_LENGTH),
    "too_many_claims": (count_claims, MAX_EDITED_CLAIM_COUNT),
    "too_many_paragraphs": (count_paragraphs, MAX_PARAGRAPH_COUNT),
}


def validate_block_length(text: str) -> None:
    validate_text_length(len(text), MAX_BLOCK_LENGTH)


def validate_growth(old_body: DocumentBody, new_body: DocumentBody) -> None:
    """AI output that is already past a limit can still be shortened."""
    old_lengths = {block.id: len(block.text) for block in old_body.blocks}
    for block in new_body.blocks:
        if len(block.text) > old_lengths.get(block.id, 0):
            validate_block_length(block.text)
    for code, (measure_size, limit) in LIMITS_BY_ERROR_CODE.items():
        size = measure_size(new_body)
        if size > max(limit, measure_size(old_body)):
            message = f"{measure_size.__name__} must be at most {limit}, got {size}"
            raise ApiError(422, code, message, limit=limit)
