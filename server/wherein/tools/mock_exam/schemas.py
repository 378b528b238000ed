from typing import Literal
from uuid import UUID

from wherein.core.schema import InputSchema, Schema
from wherein.patent.offices import Office
from wherein.tools.fields import PastedText


class MockExamInput(InputSchema):
    tool: Literal["mock_exam"]
    draft_text: PastedText | None = None
    draft_run_id: UUID | None = None
    office: Office


class MockExamOutput(Schema):
    tool: Literal["mock_exam"] = "mock_exam"
