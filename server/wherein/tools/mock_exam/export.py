from pydantic import BaseModel

from wherein.patent.export.localization import format_finding
from wherein.patent.languages import Language
from wherein.patent.locales import load_locales
from wherein.patent.offices import Office
from wherein.tools.levels import Level
from wherein.tools.mock_exam.schemas import Ground, MockExamOutput, ModelObjection, Objection


class ExportLocale(BaseModel):
    """A string with braces is a `str.format` template."""

    scope: str
    no_search: str
    no_description: str
    objections: str
    no_objections: str
    other_findings: str
    claims: str
    quote: str
    unverified: str
    response: str
    automatic_check: str
    offices: dict[Office, str]
    levels: dict[Level, str]
    grounds: dict[Ground, str]


LOCALES = load_locales("wherein.tools.mock_exam", ExportLocale)


def format_objection(objection: Objection, draft_language: Language, language: Language) -> str:
    locale = LOCALES[language]
    level, ground = locale.levels[objection.severity], locale.grounds[objection.ground]
    lines = [f"[{level}] {ground} · {objection.statute}"]
    if objection.claims:
        lines.append(locale.claims.format(", ".join(str(item.number) for item in objection.claims)))
    quote = locale.quote.format(objection.quote.text) if objection.quote else locale.unverified
    if isinstance(objection, ModelObjection):
        response = locale.response.format(objection.response)
        lines += [objection.title, quote, objection.reason, response]
    else:
        description = format_finding(objection.finding, draft_language, language)
        lines += [quote, locale.automatic_check.format(description)]
    return "\n".join(lines)


def format_mock_exam(output: MockExamOutput, language: Language) -> str:
    locale = LOCALES[language]
    scope = locale.scope.format(office=locale.offices[output.office], count=output.claim_count)
    paragraphs = [scope, locale.no_search]
    if not output.has_description:
        paragraphs.append(locale.no_description)
    paragraphs.append(locale.objections if output.objections else locale.no_objections)
    for number, objection in enumerate(output.objections, start=1):
        paragraphs.append(
            f"{number}. {format_objection(objection, output.draft_language, language)}"
        )
    if output.other_findings:
        lines = [
            f"- {format_finding(finding, output.draft_language, language)}"
            for finding in output.other_findings
        ]
        paragraphs.append("\n".join([locale.other_findings, *lines]))
    return "\n\n".join(paragraphs)
