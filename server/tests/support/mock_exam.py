from tests.support.claim_texts import CLAIM_TEXTS
from tests.support.models import ScriptedModel
from wherein.patent.languages import Language
from wherein.tools.context import Sources, ToolContext
from wherein.tools.mock_exam.pipeline import run_mock_exam
from wherein.tools.mock_exam.schemas import MockExamInput

APPLICATION_TEXT = f"""BACKGROUND
[0001] Known arms are locked with a thumb screw, as in US 9,111,222.
DETAILED DESCRIPTION
[0002] A folding arm has a boom 104 and a hinge 110. A spring 130 must push a sleeve 120.
[0003] The sleeve 120 has a tapered bore 122.
CLAIMS
{CLAIM_TEXTS["en"]}"""


def build_exam_input(**overrides):
    return {"tool": "mock_exam", "draftText": CLAIM_TEXTS["en"], "office": "US"} | overrides


def build_objection(**overrides):
    return {
        "ground": "inventive_step",
        "claimNumbers": [1],
        "quote": "a sleeve slidable along the boom",
        "reason": "Each part does its usual job.",
        "severity": "high",
        "title": "The combination may be routine",
        "response": "Add the tapered bore.",
    } | overrides


def create_review_model(*objections):
    return ScriptedModel(mock_exam_review=lambda _reply, _request: {"objections": objections})


async def examine_draft(model=None, language="en", sources=None, **overrides):
    context = ToolContext(model or ScriptedModel(), Language(language), sources or Sources())
    return await run_mock_exam(MockExamInput(**build_exam_input(**overrides)), context)


def list_objections(output, origin):
    return [objection for objection in output.objections if objection.origin == origin]
