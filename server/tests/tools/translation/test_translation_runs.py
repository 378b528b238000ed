import pytest

from dev.samples.translation.parallel_texts import build_sample_text
from tests.support.accounts import build_run_request
from tests.support.attachments import upload_attachment
from wherein.patent.languages import Language


def build_input(source_text):
    return {"tool": "translation", "sourceText": source_text, "sourceLanguage": "en"}


async def request_run(account, source_text, **overrides):
    project = await account.create_project()
    request = build_run_request(project["id"], build_input(source_text), outputLanguage="ja")
    return (await account.client.post("/runs", json=request | overrides)).json()


async def test_run_creates_a_verified_document(account):
    run = await account.run_tool(build_input(build_sample_text(Language.EN)), outputLanguage="ja")

    document = await account.get_json(f"/documents/{run['documentId']}")

    assert document["body"]["segments"][6]["text"] == (
        "ロック位置において、スリーブ１２０はヒンジ１１０を覆い、曲げ荷重を受ける。"
    )
    assert document["findings"] == []


async def test_claims_of_a_draft_keep_their_numbers_and_parents(account):
    draft_run = await account.run_tool()
    claims = await account.get_json(f"/runs/{draft_run['id']}/text", part="claims")

    run = await account.run_tool(build_input(claims["text"]), outputLanguage="ko")

    last_claim = run["output"]["translation"]["segments"][-1]
    assert (last_claim["number"], last_claim["text"].split(",")[0]) == (12, "제10항에 있어서")


async def test_acceptance_6_4500_characters_cost_3_credits(account):
    await request_run(account, "Arms fold" * 500, expectedCost=3)

    assert await account.get_balance() == 2


async def test_acceptance_6_same_language_is_refused(account):
    error = await request_run(account, "Arms fold.", outputLanguage="en")

    assert error["code"] == "same_language"


@pytest.mark.parametrize(("length", "expected_cost"), [(2000, 1), (2001, 2), (50_000, 25)])
async def test_cost_counts_code_points(account, length, expected_cost):
    error = await request_run(account, "𠮷" * length, expectedCost=99)

    assert (error["code"], error["params"]) == ("cost_changed", {"cost": expected_cost})


async def test_cost_includes_attachments(account):
    project = await account.create_project()
    attachment = await upload_attachment(account, project["id"], b"a" * 1500, "claims.txt")

    run = await account.run_tool(
        build_input("b" * 501),
        project["id"],
        outputLanguage="ja",
        attachmentIds=[attachment["id"]],
        expectedCost=2,
    )

    segments = run["output"]["translation"]["segments"]
    assert (run["cost"], [len(segment["sourceText"]) for segment in segments]) == (2, [501, 1500])


async def test_text_over_the_limit_is_refused_with_its_count(account):
    error = await request_run(account, "a" * 50_001, expectedCost=26)

    assert (error["code"], error["params"]) == (
        "text_too_long",
        {"limit": 50_000, "length": 50_001},
    )


async def test_blank_text_is_refused(account):
    error = await request_run(account, " \n\u200b")

    assert error["code"] == "source_text_missing"


async def test_text_in_the_target_language_is_refused(account):
    error = await request_run(account, "スリーブはヒンジを覆う。")

    assert error["code"] == "already_in_target_language"


async def test_bilingual_text_is_accepted(account):
    run = await request_run(account, "スリーブはヒンジを覆う。\nThe spring pushes it.")

    assert run["status"] == "queued"


async def test_malformed_reply_refunds_the_run(account):
    await account.client.put("/dev/language-model", json={"mode": "malformed"})

    run = await request_run(account, "Arms fold.")

    assert (await account.get_json(f"/runs/{run['id']}"))["error"] == "invalid_output"
    assert await account.get_balance() == 5
