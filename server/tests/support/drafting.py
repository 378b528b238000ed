"""Runs the drafting pipeline without the API, and scripts faults into its replies."""

from dev.samples.invention import SAMPLE_DESCRIPTIONS
from tests.support.models import ScriptedModel, is_retry, read_request_data
from wherein.patent.checks import check_draft
from wherein.patent.languages import Language
from wherein.tools.context import Sources, ToolContext, ignore_progress
from wherein.tools.drafting.pipeline import run_drafting
from wherein.tools.drafting.schemas import DraftingInput


async def write_draft(
    model=None, language=Language.EN, attachments=(), report_progress=ignore_progress, **fields
):
    defaults = {"tool": "drafting", "description": SAMPLE_DESCRIPTIONS[language], "claim_count": 5}
    context = ToolContext(model or ScriptedModel(), language, Sources(attachments), report_progress)
    return (await run_drafting(DraftingInput(**defaults | fields), context)).draft


def list_findings(draft):
    findings = check_draft(draft, SAMPLE_DESCRIPTIONS[draft.language]).findings
    return [(finding.code, finding.excerpt) for finding in findings]


def list_section_texts(draft, kind):
    return [
        paragraph.text
        for section in draft.sections
        if section.kind == kind
        for paragraph in section.paragraphs
    ]


def replace_claim(number, **fields):
    def transform(reply, request):
        for claim in reply["claims"]:
            if claim["number"] == number:
                claim.update(fields)

    return transform


def replace_part(part, paragraphs, retry_paragraphs=None):
    """A retry gets the sample's paragraphs unless `retry_paragraphs` is given."""

    def transform(reply, request):
        replacement = retry_paragraphs if is_retry(request) else paragraphs
        if read_request_data(request)["part"] == part and replacement is not None:
            reply["paragraphs"] = replacement

    return transform
