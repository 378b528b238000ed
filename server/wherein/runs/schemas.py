from datetime import datetime
from uuid import UUID

from pydantic import Field

from wherein.core.limits import MAX_ATTACHMENT_COUNT
from wherein.core.pagination import Page
from wherein.core.schema import InputSchema, Schema
from wherein.models.runs import RunStatus
from wherein.patent.languages import Language
from wherein.tools.context import Progress
from wherein.tools.failures import FailureCode
from wherein.tools.names import Tool
from wherein.tools.registry import ToolInput, ToolOutput


class RunRequest(InputSchema):
    """`id` is chosen by the client and is the idempotency key."""

    id: UUID
    project_id: UUID
    output_language: Language
    attachment_ids: list[UUID] = Field(default_factory=list, max_length=MAX_ATTACHMENT_COUNT)
    expected_cost: int = Field(ge=0, le=1_000_000)
    input: ToolInput


class RunFields(Schema):
    id: UUID
    project_id: UUID
    tool: Tool
    status: RunStatus
    cost: int
    output_language: Language
    created_at: datetime
    document_id: UUID | None


class RunSummary(RunFields):
    claim_count: int | None
    edited_at: datetime | None


class RunResponse(RunFields):
    project_title: str
    input: ToolInput
    attachment_ids: list[UUID]
    model_name: str
    progress: Progress | None
    output: ToolOutput | None
    error: FailureCode | None


class RunPage(Page[RunSummary]):
    pass
