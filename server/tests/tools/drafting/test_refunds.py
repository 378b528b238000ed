from dataclasses import replace

import pytest

from tests.support.drafting import replace_claim, replace_part
from tests.support.models import ScriptedModel
from wherein.tools.failures import FailureCode, ToolError

CHINESE_TEXT = "所述套筒具有锥孔。"


def break_claims(transform):
    return {"drafting_claims": transform, "drafting_repair": transform}


def omit_fourth_claim(reply, request):
    return {"claims": [claim for claim in reply["claims"] if claim["number"] != 4]}


def cite_claim(number):
    return break_claims(replace_claim(2, text=f"The arm of claim {number}, having a pin."))


def raise_provider_error(reply, request):
    raise ToolError(FailureCode.PROVIDER_UNAVAILABLE, "provider returned HTTP 503")


PERSISTENT_FAULTS = {
    "wrong claim count": break_claims(omit_fourth_claim),
    "missing parent": cite_claim(40),
    "forward reference": cite_claim(3),
    "self reference": cite_claim(2),
    "claim language": break_claims(replace_claim(2, text=CHINESE_TEXT)),
    "title language": {"drafting_outline": lambda reply, _: reply | {"title": "折叠机臂"}},
    "part language": {
        "drafting_description": replace_part("operation", [CHINESE_TEXT], [CHINESE_TEXT])
    },
    "empty section": {"drafting_section": replace_part("background", [], [])},
    "empty abstract": {"drafting_abstract": lambda *_: {"paragraphs": [""]}},
    "malformed reply": {"drafting_outline": lambda *_: {"title": "Arm"}},
}


@pytest.fixture
def model():
    return ScriptedModel()


@pytest.fixture
def services(services, model):
    return replace(services, language_model=model)


async def test_finished_draft_is_charged_and_has_a_document(account):
    run = await account.run_tool()

    document = await account.get_json(f"/documents/{run['documentId']}")
    assert document["body"] == run["output"]["draft"]
    assert await account.get_balance() == 5


@pytest.mark.parametrize("fault", PERSISTENT_FAULTS)
async def test_fault_that_remains_after_its_retry_fails_and_refunds_the_run(account, model, fault):
    model.transforms = PERSISTENT_FAULTS[fault]

    run = await account.run_tool()

    assert (run["status"], run["error"], run["output"]) == ("failed", "invalid_output", None)
    assert await account.get_balance() == 25


@pytest.mark.parametrize(
    "transforms",
    [
        {"drafting_description": raise_provider_error},
        {"drafting_claims": omit_fourth_claim, "drafting_repair": raise_provider_error},
    ],
    ids=["part", "required repair"],
)
async def test_provider_failure_is_reported_and_refunded(account, model, transforms):
    model.transforms = transforms

    run = await account.run_tool()

    assert run["error"] == "provider_unavailable"
    assert await account.get_balance() == 25
