"""Runs the deterministic checks, then one concurrent model review for each group of grounds."""

import asyncio

from wherein.patent.languages import Language
from wherein.patent.offices import Office
from wherein.tools.concurrency import run_stage
from wherein.tools.context import Progress, Stage, ToolContext
from wherein.tools.generation import generate_reply
from wherein.tools.levels import get_level_index
from wherein.tools.mock_exam.check_objections import GROUND_BY_CODE, build_check_objections
from wherein.tools.mock_exam.model_objections import build_model_objections
from wherein.tools.mock_exam.replies import REVIEW_PROMPT, ObjectionReply, find_review_problems
from wherein.tools.mock_exam.schemas import Ground, MockExamInput, MockExamOutput, Objection
from wherein.tools.mock_exam.source import ExaminedDraft, read_draft
from wherein.tools.mock_exam.statutes import get_statutes

SUBSTANTIVE_GROUNDS = (Ground.ELIGIBILITY, Ground.NOVELTY, Ground.INVENTIVE_STEP, Ground.UNITY)
WORDING_GROUNDS = (Ground.CLARITY, Ground.CLAIM_FORM)
DESCRIPTION_GROUNDS = (Ground.SUPPORT, Ground.ENABLEMENT)
# At about 350 tokens an objection, a review and its retry fit well within the run's deadline.
OBJECTIONS_PER_REVIEW = 5
# Thousands of findings would make a request several times as long as the draft.
MAX_FINDINGS_PER_REQUEST = 200


def build_review_data(draft: ExaminedDraft, grounds: tuple[Ground, ...]) -> dict[str, object]:
    findings = [item for item in draft.findings if GROUND_BY_CODE.get(item.code) in grounds]
    return {
        "grounds": grounds,
        "claims": [{"number": claim.number, "text": claim.text} for claim in draft.claims],
        "passages": [{"section": item.section, "text": item.text} for item in draft.passages],
        "reportedDefects": [
            {"code": finding.code, "claimNumber": finding.claim_number, "excerpt": finding.excerpt}
            for finding in findings[:MAX_FINDINGS_PER_REQUEST]
        ],
    }


async def review_draft(
    context: ToolContext, draft: ExaminedDraft, office: Office, grounds: tuple[Ground, ...]
) -> list[ObjectionReply]:
    reply = await generate_reply(
        context,
        REVIEW_PROMPT,
        build_review_data(draft, grounds),
        variables={"office": office, "grounds": grounds, "max_count": OBJECTIONS_PER_REVIEW},
        find_problems=lambda reply: find_review_problems(reply, draft, context.output_language),
    )
    return [objection for objection in reply.objections if objection.ground in grounds]


def build_output(
    replies: list[ObjectionReply], draft: ExaminedDraft, office: Office, language: Language
) -> MockExamOutput:
    statutes = get_statutes(office, language)
    check_objections = build_check_objections(draft, statutes)
    objections: list[Objection] = [
        *build_model_objections(replies, draft, statutes),
        *check_objections,
    ]
    objected_ids = {objection.finding.id for objection in check_objections}
    return MockExamOutput(
        office=office,
        draft_language=draft.language,
        draft_document_id=draft.document_id,
        claim_count=len(draft.claims),
        has_description=draft.has_description,
        objections=sorted(objections, key=lambda objection: get_level_index(objection.severity)),
        other_findings=[finding for finding in draft.findings if finding.id not in objected_ids],
    )


async def run_mock_exam(tool_input: MockExamInput, context: ToolContext) -> MockExamOutput:
    office = tool_input.office
    draft = await asyncio.to_thread(read_draft, tool_input, context.sources)
    ground_groups = [SUBSTANTIVE_GROUNDS, WORDING_GROUNDS]
    if draft.has_description:
        ground_groups.append(DESCRIPTION_GROUNDS)
    reviews = await run_stage(
        context,
        Stage.WRITING,
        [review_draft(context, draft, office, grounds) for grounds in ground_groups],
    )
    await context.report_progress(Progress(stage=Stage.CHECKING))
    replies = [objection for review in reviews for objection in review]
    return await asyncio.to_thread(build_output, replies, draft, office, context.output_language)
