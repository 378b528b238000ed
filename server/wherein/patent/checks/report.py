from enum import StrEnum

from wherein.core.schema import Schema
from wherein.patent.claims.parsed_claim import ParsedClaim
from wherein.patent.findings import Finding, FindingCode


class SkipReason(StrEnum):
    NO_CLAIMS = "no_claims"
    NO_DESCRIPTION = "no_description"
    NO_TITLE = "no_title"
    NO_ABSTRACT = "no_abstract"
    NO_DISCLOSURE = "no_disclosure"
    NO_DRAWINGS = "no_drawings"
    # The text is not in the language that the check, or the office's limit, is defined for.
    OTHER_LANGUAGE = "other_language"


class SkippedCheck(Schema):
    """A check that applies to the office but could not run, named by the code that it reports."""

    code: FindingCode
    reason: SkipReason


class CheckReport(Schema):
    findings: list[Finding]
    skipped_checks: list[SkippedCheck]


class TextCheckReport(CheckReport):
    claims: list[ParsedClaim]
