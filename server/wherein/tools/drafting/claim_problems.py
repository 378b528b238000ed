"""Finds the faulty claims of a claim set and words each problem for the repair prompt."""

from collections.abc import Sequence
from typing import NamedTuple

from wherein.patent.checks import check_claims
from wherein.patent.claims.parsed_claim import ParsedClaim
from wherein.patent.claims.parser import parse_draft_claims
from wherein.patent.draft import Block
from wherein.patent.findings import FindingCode
from wherein.patent.languages import LANGUAGE_NAMES, Language
from wherein.patent.offices import OFFICE_BY_LANGUAGE
from wherein.patent.text.scripts import is_written_in
from wherein.tools.drafting.replies import ClaimReply

BROKEN_DEPENDENCY_MESSAGES = {
    FindingCode.MISSING_PARENT: '"{excerpt}" cites a claim that does not exist.',
    FindingCode.FORWARD_REFERENCE: '"{excerpt}" cites a later claim.',
    FindingCode.SELF_REFERENCE: '"{excerpt}" cites this claim itself.',
}
REPAIR_MESSAGES = BROKEN_DEPENDENCY_MESSAGES | {
    FindingCode.UNNUMBERED_REFERENCE: '"{excerpt}" must cite one claim by its number.',
    FindingCode.CONJUNCTIVE_DEPENDENCY: '"{excerpt}" must cite a single claim.',
    FindingCode.NESTED_MULTIPLE_DEPENDENCY: '"{excerpt}" must cite a single claim.',
    FindingCode.DUPLICATE_CLAIM: "The claim repeats an earlier claim.",
    FindingCode.MULTIPLE_SENTENCES: 'A second sentence starts at "{excerpt}".',
    FindingCode.MISSING_ANTECEDENT: '"{excerpt}" has no antecedent basis.',
}


class ClaimProblem(NamedTuple):
    number: int
    message: str
    # A fatal problem that remains after the repair fails the run. Others become findings.
    is_fatal: bool


def find_text_problem(claim: ParsedClaim, language: Language) -> ClaimProblem | None:
    if not claim.text:
        return ClaimProblem(claim.number, "The claim is missing.", is_fatal=True)
    if not is_written_in(claim.text, language):
        message = f"The claim is not in {LANGUAGE_NAMES[language]}."
        return ClaimProblem(claim.number, message, is_fatal=True)
    return None


def find_claim_problems(claims: Sequence[ClaimReply], language: Language) -> list[ClaimProblem]:
    blocks = [Block(id=str(claim.number), text=claim.text) for claim in claims]
    parsed_claims = parse_draft_claims(blocks, language)
    text_problems = (find_text_problem(claim, language) for claim in parsed_claims)
    form_problems = [
        ClaimProblem(
            int(finding.block_id),
            REPAIR_MESSAGES[finding.code].format(excerpt=finding.excerpt),
            is_fatal=finding.code in BROKEN_DEPENDENCY_MESSAGES,
        )
        for finding in check_claims(parsed_claims, language, OFFICE_BY_LANGUAGE[language])
        if finding.code in REPAIR_MESSAGES
    ]
    return [*filter(None, text_problems), *form_problems]
