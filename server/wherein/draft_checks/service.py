import asyncio
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from wherein.core.limits import MAX_RUN_TEXT_LENGTH
from wherein.core.rate_limits import MINUTE, enforce_rate_limit
from wherein.core.settings import Settings
from wherein.core.text_length import validate_text_length
from wherein.documents.sources import load_source_draft
from wherein.draft_checks.schemas import CheckedClaim, DraftCheckRequest, DraftCheckResponse
from wherein.patent.checks import CheckReport, check_draft, check_text
from wherein.patent.claims.parsed_claim import ParsedClaim
from wherein.patent.claims.parser import parse_draft_claims
from wherein.patent.draft import Draft
from wherein.patent.languages import Language
from wherein.patent.offices import OFFICE_BY_LANGUAGE, Office
from wherein.patent.text.scripts import detect_language


async def run_draft_checks(
    session: AsyncSession, settings: Settings, user_id: UUID, request: DraftCheckRequest
) -> DraftCheckResponse:
    text = request.text or ""
    validate_text_length(len(text), MAX_RUN_TEXT_LENGTH)
    limit = settings.draft_checks_per_minute
    await enforce_rate_limit(session, f"draft_check:{user_id}", limit, MINUTE)
    run_id = request.draft_run_id
    source = await load_source_draft(session, user_id, run_id) if run_id else None
    # Releases the connection and the counter's row lock before the CPU work.
    await session.commit()
    if source:
        return await asyncio.to_thread(check_stored_draft, source.draft, request.office)
    return await asyncio.to_thread(check_pasted_text, text, request.language, request.office)


def check_stored_draft(draft: Draft, office: Office | None) -> DraftCheckResponse:
    office = office or OFFICE_BY_LANGUAGE[draft.language]
    claims = parse_draft_claims(draft.claims, draft.language)
    return build_response(check_draft(draft, None, office), claims, draft.language, office)


def check_pasted_text(
    text: str, language: Language | None, office: Office | None
) -> DraftCheckResponse:
    language = language or detect_language(text)
    office = office or OFFICE_BY_LANGUAGE[language]
    report = check_text(text, language, office)
    return build_response(report, report.claims, language, office)


def build_response(
    report: CheckReport, claims: list[ParsedClaim], language: Language, office: Office
) -> DraftCheckResponse:
    return DraftCheckResponse(
        language=language,
        office=office,
        claims=[CheckedClaim.model_validate(claim) for claim in claims],
        findings=report.findings,
        skipped_checks=report.skipped_checks,
    )
