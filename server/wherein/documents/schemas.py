from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from wherein.core.schema import Schema
from wherein.patent.analysis import DraftAnalysis
from wherein.patent.draft import Draft
from wherein.patent.editing.claim_actions import ClaimActions
from wherein.patent.findings import Finding
from wherein.patent.translation import Translation
from wherein.patent.translation_checks import SegmentFinding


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


DocumentResponse = Annotated[DraftDocument | TranslationDocument, Field(discriminator="kind")]
