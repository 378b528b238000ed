"""The deterministic checks of a draft or of pasted text. docs/checks.md lists them."""

from wherein.patent.antecedents import check_antecedents
from wherein.patent.application_parser import Application, parse_application
from wherein.patent.caching import open_cache_scope
from wherein.patent.checks.additions import check_additions, check_figures
from wherein.patent.checks.claim_form import (
    check_duplicates,
    check_empty_claims,
    check_numbering,
    check_single_sentence,
)
from wherein.patent.checks.dependencies import check_nested_dependencies, check_references
from wherein.patent.checks.limits import (
    check_abstract_length,
    check_claim_count,
    check_independent_claim_count,
    check_title_length,
)
from wherein.patent.checks.numerals import check_numerals
from wherein.patent.checks.report import CheckReport, SkippedCheck, SkipReason, TextCheckReport
from wherein.patent.checks.skipping import list_skipped_checks, skip_all_checks
from wherein.patent.checks.term_support import check_term_support
from wherein.patent.checks.wording import check_indefinite_words, check_limiting_words
from wherein.patent.claims.parsed_claim import ParsedClaim
from wherein.patent.claims.parser import parse_draft_claims
from wherein.patent.draft import Draft, SectionKind
from wherein.patent.findings import Finding
from wherein.patent.languages import Language
from wherein.patent.offices import OFFICE_BY_LANGUAGE, OFFICE_RULES, Office
from wherein.patent.text.scripts import is_written_in

__all__ = [
    "CheckReport",
    "SkipReason",
    "SkippedCheck",
    "TextCheckReport",
    "check_claims",
    "check_draft",
    "check_text",
]


@open_cache_scope()
def check_claims(claims: list[ParsedClaim], language: Language, office: Office) -> list[Finding]:
    """Run the checks that need only the claims."""
    pending_claims = [claim for claim in claims if not claim.is_deleted]
    return [
        *check_numbering(claims),
        *check_references(pending_claims, language, office),
        *check_nested_dependencies(pending_claims, language, office),
        *check_empty_claims(pending_claims),
        *check_duplicates(pending_claims),
        *check_single_sentence(pending_claims, office),
        *check_antecedents(claims, language),
        *check_indefinite_words(pending_claims, language),
        *check_claim_count(pending_claims, office),
        *check_independent_claim_count(pending_claims, office),
    ]


@open_cache_scope()
def check_draft(draft: Draft, disclosure: str | None, office: Office | None = None) -> CheckReport:
    """A `disclosure` of None skips the checks for AI additions."""
    office = office or OFFICE_BY_LANGUAGE[draft.language]
    application = Application(
        title=draft.title if draft.title.text.strip() else None,
        abstract=draft.abstract if draft.abstract.text.strip() else None,
        claims=parse_draft_claims(draft.claims, draft.language),
        paragraphs=draft.paragraphs,
        background_ids={
            paragraph.id
            for section in draft.sections
            if section.kind is SectionKind.BACKGROUND
            for paragraph in section.paragraphs
        },
    )
    findings = check_application(application, draft.language, office) + check_figures(draft)
    missing_inputs = set()
    if disclosure is None:
        missing_inputs.add(SkipReason.NO_DISCLOSURE)
    else:
        findings += check_additions(draft, disclosure)
    return CheckReport(
        findings=sort_findings(findings, application),
        skipped_checks=list_skipped_checks(application, draft.language, office, missing_inputs),
    )


@open_cache_scope()
def check_text(text: str, language: Language, office: Office) -> TextCheckReport:
    """Check pasted claims or a whole pasted application. Spans index the parsed blocks."""
    if not is_written_in(text, language):
        skipped_checks = skip_all_checks(office, SkipReason.OTHER_LANGUAGE)
        return TextCheckReport(claims=[], findings=[], skipped_checks=skipped_checks)
    application = parse_application(text, language)
    missing_inputs = {SkipReason.NO_DISCLOSURE, SkipReason.NO_DRAWINGS}
    return TextCheckReport(
        claims=application.claims,
        findings=sort_findings(check_application(application, language, office), application),
        skipped_checks=list_skipped_checks(application, language, office, missing_inputs),
    )


def check_application(
    application: Application, language: Language, office: Office
) -> list[Finding]:
    rules = OFFICE_RULES[office]
    findings = check_claims(application.claims, language, office)
    if application.paragraphs:
        findings += check_term_support(application.claims, application.paragraphs, language)
        findings += check_numerals(application.paragraphs, language)
    if language is rules.filing_language:
        if rules.has_limiting_words:
            findings += check_limiting_words(application.paragraphs, application.background_ids)
        if application.title:
            findings += check_title_length(application.title, office)
        if application.abstract:
            findings += check_abstract_length(application.abstract, office)
    return findings


def sort_findings(findings: list[Finding], application: Application) -> list[Finding]:
    """Order by block (claims, description, title, abstract), then by span."""
    blocks = [*application.claims, *application.paragraphs, application.title, application.abstract]
    block_indexes = {block.id: index for index, block in enumerate(blocks) if block}
    return sorted(
        findings, key=lambda finding: (block_indexes[finding.block_id], finding.span.start)
    )
