from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from wherein.core.schema import InputSchema, Schema
from wherein.documents.operation_schemas import ClaimIds
from wherein.models.documents import RevisionKind
from wherein.patent.analysis import DraftAnalysis
from wherein.patent.draft import BlockId, Draft
from wherein.patent.editing.claim_actions import ClaimActions
from wherein.patent.editing.term_replacement import TermMatch
from wherein.patent.findings import Finding
from wherein.patent.translation import Translation
from wherein.patent.translation_checks import SegmentFinding
from wherein.tools.rewrite.schemas import RewriteInput


class DocumentMetadata(Schema):
    id: UUID
    run_id: UUID
    version: int
    edited_at: datetime | None


class DraftDocument(DocumentMetadata):
    """`analysis.findings` excludes `dismissed_findings`."""

    kind: Literal["draft"] = "draft"
    body: Draft
    analysis: DraftAnalysis
    dismissed_findings: list[Finding]
    claim_actions: list[ClaimActions]
    remaining_rewrite_count: int


class TranslationDocument(DocumentMetadata):
    kind: Literal["translation"] = "translation"
    body: Translation
    findings: list[SegmentFinding]
    dismissed_findings: list[SegmentFinding]


DocumentResponse = Annotated[DraftDocument | TranslationDocument, Field(discriminator="kind")]


class RevisionSummary(Schema):
    number: int
    kind: RevisionKind
    saved_at: datetime


class RevisionList(Schema):
    """The revisions before the current one, newest first. Empty until the first edit."""

    items: list[RevisionSummary]


class TermMatchList(Schema):
    items: list[TermMatch]


class ConflictQuery(InputSchema):
    block_id: BlockId
    text: str
    base_claim_ids: ClaimIds


class ConflictPreview(Schema):
    """Both texts number claims by `claim_ids`. `current_text` is None for a deleted block."""

    own_text: str
    current_text: str | None
    claim_ids: list[str]
    cites_deleted_claim: bool


class RewriteRequest(RewriteInput):
    """`id` is the idempotency key: a retry returns the same suggestion and is not counted."""

    id: UUID


class RewriteResponse(Schema):
    """`base_text` is empty for a new paragraph, which would follow the paragraph `after_id`."""

    id: UUID
    block_id: str
    after_id: str | None
    base_text: str
    text: str
    explanation: str
    # The findings in `text`, then those that accepting it would cause in other blocks.
    findings: list[Finding]
    remaining_rewrite_count: int
