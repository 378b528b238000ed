from typing import Self
from uuid import UUID

from pydantic import model_validator

from wherein.core.schema import InputSchema, Schema
from wherein.patent.checks import CheckReport
from wherein.patent.languages import Language
from wherein.patent.offices import Office


class DraftCheckRequest(InputSchema):
    """Either pasted `text`, or the ID of a drafting run whose edited draft is checked.

    `language` defaults to the detected language, and `office` to the office of the language.
    A run's draft is always checked in its own language.
    """

    text: str | None = None
    draft_run_id: UUID | None = None
    language: Language | None = None
    office: Office | None = None

    @model_validator(mode="after")
    def validate_source(self) -> Self:
        if (self.text is None) == (self.draft_run_id is None):
            raise ValueError("exactly one of text and draftRunId is required")
        return self


class CheckedClaim(Schema):
    number: int
    parent_numbers: list[int]
    is_deleted: bool


class DraftCheckResponse(CheckReport):
    language: Language
    office: Office
    claims: list[CheckedClaim]
