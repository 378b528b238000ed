"""The text that an export adds to a draft, a translation or a list of findings."""

from pydantic import BaseModel

from wherein.patent.findings import Finding, FindingCode, FindingSeverity
from wherein.patent.languages import Language
from wherein.patent.locales import load_locales
from wherein.patent.text.folding import collapse_whitespace


class NoteLabels(BaseModel):
    """A string with braces is a `str.format` template."""

    heading: str
    warning: str
    additions: str
    additions_explanation: str
    added_feature: str
    added_measurement: str
    added_patent_number: str
    confirmed: str
    unconfirmed: str
    findings: str
    severities: dict[FindingSeverity, str]
    questions: str
    empty_list: str
    claim: str
    title: str
    abstract: str


class DocumentLocale(BaseModel):
    deleted_drawing: str
    untranslated: str
    note: NoteLabels
    # Templates for a finding's excerpt and params. `note` has those for the AI additions.
    findings: dict[FindingCode, str]


LOCALES = load_locales("wherein.patent.export", DocumentLocale)


def format_finding(finding: Finding, draft_language: Language, output_language: Language) -> str:
    excerpt = collapse_whitespace(finding.excerpt, draft_language)
    return LOCALES[output_language].findings[finding.code].format(excerpt=excerpt, **finding.params)
