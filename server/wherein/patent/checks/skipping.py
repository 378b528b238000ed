"""Lists the checks that apply to an office but lack an input."""

from wherein.patent.application_parser import Application
from wherein.patent.checks.report import SkippedCheck, SkipReason
from wherein.patent.findings import FindingCode
from wherein.patent.languages import Language
from wherein.patent.offices import OFFICE_RULES, NestingBan, Office

# What stops each check. One that is not listed needs only the claims.
SKIP_REASONS_BY_CODE = {
    FindingCode.TERM_NOT_IN_DESCRIPTION: [SkipReason.NO_CLAIMS, SkipReason.NO_DESCRIPTION],
    FindingCode.NUMERAL_ON_TWO_PARTS: [SkipReason.NO_DESCRIPTION],
    FindingCode.PART_WITH_TWO_NUMERALS: [SkipReason.NO_DESCRIPTION],
    FindingCode.LIMITING_WORD: [SkipReason.NO_DESCRIPTION, SkipReason.OTHER_LANGUAGE],
    FindingCode.TITLE_TOO_LONG: [SkipReason.NO_TITLE, SkipReason.OTHER_LANGUAGE],
    FindingCode.ABSTRACT_TOO_LONG: [SkipReason.NO_ABSTRACT, SkipReason.OTHER_LANGUAGE],
    FindingCode.ADDED_FEATURE: [SkipReason.NO_DISCLOSURE],
    FindingCode.ADDED_MEASUREMENT: [SkipReason.NO_DISCLOSURE],
    FindingCode.ADDED_PATENT_NUMBER: [SkipReason.NO_DISCLOSURE],
    FindingCode.MISSING_FIGURE: [SkipReason.NO_DRAWINGS],
}


def list_applicable_codes(office: Office) -> list[FindingCode]:
    rules = OFFICE_RULES[office]
    is_applicable = {
        FindingCode.UNNUMBERED_REFERENCE: not rules.allows_unnumbered_references,
        FindingCode.CONJUNCTIVE_DEPENDENCY: not rules.allows_conjunctive_references,
        FindingCode.NESTED_MULTIPLE_DEPENDENCY: rules.nesting_ban is not NestingBan.NONE,
        FindingCode.LIMITING_WORD: rules.has_limiting_words,
        FindingCode.TITLE_TOO_LONG: rules.max_title_characters is not None,
        FindingCode.EXCESS_CLAIMS: rules.max_claim_count is not None,
        FindingCode.EXCESS_INDEPENDENT_CLAIMS: rules.max_independent_claim_count is not None,
    }
    return [code for code in FindingCode if is_applicable.get(code, True)]


def skip_all_checks(office: Office, reason: SkipReason) -> list[SkippedCheck]:
    return [SkippedCheck(code=code, reason=reason) for code in list_applicable_codes(office)]


def list_skipped_checks(
    application: Application, language: Language, office: Office, missing_inputs: set[SkipReason]
) -> list[SkippedCheck]:
    """`missing_inputs` has the reasons that do not follow from `application`."""
    is_reason_active = {
        SkipReason.NO_CLAIMS: not application.claims,
        SkipReason.NO_DESCRIPTION: not application.paragraphs,
        SkipReason.NO_TITLE: application.title is None,
        SkipReason.NO_ABSTRACT: application.abstract is None,
        SkipReason.OTHER_LANGUAGE: language is not OFFICE_RULES[office].filing_language,
    } | dict.fromkeys(missing_inputs, True)
    skipped_checks = []
    for code in list_applicable_codes(office):
        reasons = SKIP_REASONS_BY_CODE.get(code, [SkipReason.NO_CLAIMS])
        if reason := next(filter(is_reason_active.get, reasons), None):
            skipped_checks.append(SkippedCheck(code=code, reason=reason))
    return skipped_checks
