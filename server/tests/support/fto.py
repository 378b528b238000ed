from uuid import uuid4

from dev.samples.invention import SAMPLE_DESCRIPTION
from tests.support.models import ScriptedModel
from wherein.patent.languages import Language
from wherein.tools.context import SourceAttachment, Sources, ToolContext
from wherein.tools.fto.pipeline import run_fto
from wherein.tools.fto.schemas import FtoInput

PATENT_TEXT = """US 9,111,222 B2
ABSTRACT
A light support has a collar movable along the strut.
CLAIMS
1. A rotor support comprising: a strut; a joint about which the strut pivots toward a frame; and
a collar movable along the strut to restrain
pivoting of the joint.
2. The rotor support of claim 1, wherein the collar is threaded."""


def build_fto_input(**overrides):
    fields = {"productDescription": SAMPLE_DESCRIPTION, "knownPatents": PATENT_TEXT}
    return {"tool": "fto"} | fields | overrides


def create_assessment_model(**fields):
    """Return a model that sets `fields` in every sample assessment."""

    def set_fields(reply, _request):
        return {"assessments": [assessment | fields for assessment in reply["assessments"]]}

    return ScriptedModel(fto_assessments=set_fields)


async def assess_product(model=None, language="en", texts_by_filename=None, **overrides):
    attachments = [SourceAttachment(uuid4(), *item) for item in (texts_by_filename or {}).items()]
    context = ToolContext(model or ScriptedModel(), Language(language), Sources(attachments))
    return await run_fto(FtoInput(**build_fto_input(**overrides)), context)
