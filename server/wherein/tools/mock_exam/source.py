"""Reads the draft under examination from a drafting run, attachments or pasted text."""

from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from wherein.patent.checks import SkipReason, check_draft, check_text
from wherein.patent.claims.parsed_claim import ParsedClaim
from wherein.patent.claims.parser import extract_claims, parse_draft_claims
from wherein.patent.draft import Block
from wherein.patent.findings import Finding
from wherein.patent.languages import Language
from wherein.patent.offices import Office
from wherein.patent.text.quotes import QuoteIndex
from wherein.patent.text.scripts import detect_language
from wherein.tools.context import SourceDraft, Sources
from wherein.tools.mock_exam.schemas import MockExamInput


class Passage(Block):
    """Text outside the claims. `section` tells the model what the applicant admits as known."""

    section: str


@dataclass(frozen=True)
class ExaminedDraft:
    language: Language
    document_id: UUID | None
    claims: list[ParsedClaim]
    passages: list[Passage]
    has_description: bool
    findings: list[Finding]

    @property
    def blocks(self) -> list[Block]:
        return [*self.claims, *self.passages]

    @cached_property
    def text(self) -> str:
        return "\n".join(block.text for block in self.blocks)

    @cached_property
    def quote_index(self) -> QuoteIndex:
        return QuoteIndex(block.text for block in self.blocks)


def get_draft_text(tool_input: MockExamInput, sources: Sources) -> str:
    """Several attachments are the pages or parts of one draft, in the order selected."""
    if sources.attachments:
        return "\n\n".join(attachment.text for attachment in sources.attachments)
    return tool_input.draft_text or ""


def list_pending_claims(claims: list[ParsedClaim]) -> list[ParsedClaim]:
    return [claim for claim in claims if not claim.is_deleted and claim.text.strip()]


def read_prior_draft(source: SourceDraft, office: Office) -> ExaminedDraft:
    draft = source.draft
    blocks_by_section = [
        ("title", [draft.title]),
        ("abstract", [draft.abstract]),
        *((section.kind.value, section.paragraphs) for section in draft.sections),
    ]
    return ExaminedDraft(
        language=draft.language,
        document_id=source.document_id,
        claims=list_pending_claims(parse_draft_claims(draft.claims, draft.language)),
        passages=[
            Passage(id=block.id, text=block.text, section=section)
            for section, blocks in blocks_by_section
            for block in blocks
        ],
        has_description=bool(draft.paragraphs),
        # An examiner never sees the inventor's disclosure, so AI additions are not checked.
        findings=check_draft(draft, None, office).findings,
    )


def read_draft_text(text: str, office: Office) -> ExaminedDraft:
    language = detect_language(text)
    report = check_text(text, language, office)
    parts = [part for part in extract_claims(text, language).other_parts if part.text.strip()]
    skip_reasons = {skipped_check.reason for skipped_check in report.skipped_checks}
    return ExaminedDraft(
        language=language,
        document_id=None,
        claims=list_pending_claims(report.claims),
        passages=[
            Passage(id=f"part-{number}", text=text, section=kind.value if kind else "other")
            for number, (kind, text) in enumerate(parts, start=1)
        ],
        has_description=SkipReason.NO_DESCRIPTION not in skip_reasons,
        findings=report.findings,
    )


def read_draft(tool_input: MockExamInput, sources: Sources) -> ExaminedDraft:
    if sources.prior_draft:
        return read_prior_draft(sources.prior_draft, tool_input.office)
    return read_draft_text(get_draft_text(tool_input, sources), tool_input.office)
