"""One reference numeral on two parts, and one part with two numerals."""

import re

from wherein.patent.draft import Block
from wherein.patent.findings import Finding, FindingCode, Span, create_finding
from wherein.patent.languages import Language

LABELED_PART = re.compile(r"\b(?:the|an?) ([a-z]+) (\d{2,4})\b")


def check_numerals(paragraphs: list[Block], language: Language) -> list[Finding]:
    findings = []
    parts: dict[str, str] = {}
    for paragraph in paragraphs:
        for match in LABELED_PART.finditer(paragraph.text):
            part, numeral = match.groups()
            if (other := parts.setdefault(numeral, part)) != part:
                code, span = FindingCode.NUMERAL_ON_TWO_PARTS, Span(*match.span())
                findings.append(
                    create_finding(
                        code, paragraph, span, numeral=numeral, term=part, otherTerm=other
                    )
                )
    return findings
