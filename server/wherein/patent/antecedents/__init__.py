"""Antecedent basis: a back-reference needs an introduction on every dependency path."""

from wherein.patent.antecedents import cjk, english
from wherein.patent.antecedents.dependency_paths import find_unresolved_references
from wherein.patent.claims.parsed_claim import ParsedClaim
from wherein.patent.findings import Finding, FindingCode, create_finding
from wherein.patent.languages import Language


def check_antecedents(claims: list[ParsedClaim], language: Language) -> list[Finding]:
    texts = tuple(claim.text for claim in claims)
    if language is Language.EN:
        mentions = english.find_mentions(texts)
    else:
        mentions = cjk.find_mentions(texts, language)
    return [
        create_finding(
            FindingCode.MISSING_ANTECEDENT,
            claim,
            reference.span,
            claim.number,
            term=reference.term,
            suggestion=reference.suggestion,
        )
        for claim, reference in find_unresolved_references(claims, mentions)
    ]
