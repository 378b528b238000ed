"""Builds a document's response, with fresh findings."""

import asyncio
from typing import TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from wherein.documents.access import parse_body
from wherein.documents.rewrite_quota import count_remaining_rewrites
from wherein.documents.schemas import (
    DocumentMetadata,
    DocumentResponse,
    DraftDocument,
    TranslationDocument,
)
from wherein.models.documents import Document
from wherein.patent.analysis import analyze_draft
from wherein.patent.editing.claim_actions import list_claim_actions
from wherein.patent.findings import Finding
from wherein.patent.translation import Translation
from wherein.patent.translation_checks import SegmentFinding, check_translation

FindingT = TypeVar("FindingT", Finding, SegmentFinding)


def partition_findings(
    findings: list[FindingT], document: Document
) -> tuple[list[FindingT], list[FindingT]]:
    """Return the open findings and the dismissed ones."""
    dismissed_ids = set(document.dismissed_finding_ids)
    return (
        [finding for finding in findings if finding.id not in dismissed_ids],
        [finding for finding in findings if finding.id in dismissed_ids],
    )


def analyze_document(document: Document, remaining_rewrite_count: int) -> DocumentResponse:
    metadata = dict(DocumentMetadata.model_validate(document))
    body = parse_body(document.body)
    if isinstance(body, Translation):
        findings, dismissed = partition_findings(check_translation(body), document)
        return TranslationDocument(
            **metadata, body=body, findings=findings, dismissed_findings=dismissed
        )
    analysis = analyze_draft(body, document.disclosure)
    open_findings, dismissed_findings = partition_findings(analysis.findings, document)
    return DraftDocument(
        **metadata,
        body=body,
        analysis=analysis.model_copy(update={"findings": open_findings}),
        dismissed_findings=dismissed_findings,
        claim_actions=list_claim_actions(body),
        remaining_rewrite_count=remaining_rewrite_count,
    )


async def commit_and_respond(session: AsyncSession, document: Document) -> DocumentResponse:
    """The commit releases the connection and any row locks before the checks run."""
    remaining_rewrite_count = await count_remaining_rewrites(session, document.id)
    await session.commit()
    return await asyncio.to_thread(analyze_document, document, remaining_rewrite_count)
