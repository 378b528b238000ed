"""Analyzes the problem, proposes ideas from the selected principles, then assesses each idea.

The ideas come from one request so that they differ from each other. Their assessments are most of
the text, so they run concurrently.
"""

from wherein.tools.concurrency import run_stage
from wherein.tools.context import Progress, Stage, ToolContext
from wherein.tools.discovery.localization import LOCALES, DiscoveryLocale
from wherein.tools.discovery.matrix import select_principles
from wherein.tools.discovery.replies import AnalysisReply, AssessmentReply, Idea, IdeasReply
from wherein.tools.discovery.schemas import (
    DirectionVerdict,
    DiscoveryContradiction,
    DiscoveryDirection,
    DiscoveryInput,
    DiscoveryOutput,
    TrizEntry,
)
from wherein.tools.generation import Prompt, generate_reply
from wherein.tools.source_material import join_source_text, list_attachment_texts, list_drawings
from wherein.tools.verification import create_reply_check

ANALYSIS_PROMPT = Prompt("discovery", "analysis", AnalysisReply)
IDEAS_PROMPT = Prompt("discovery", "ideas", IdeasReply)
ASSESSMENT_PROMPT = Prompt("discovery", "assessment", AssessmentReply)

DIRECTION_COUNT = 5


async def analyze_problem(
    tool_input: DiscoveryInput, context: ToolContext, source: str
) -> AnalysisReply:
    analysis = await generate_reply(
        context,
        ANALYSIS_PROMPT,
        {
            "problemStatement": tool_input.problem_statement,
            "attachments": list_attachment_texts(context),
        },
        variables={
            "parameters": LOCALES[context.output_language].parameters,
            "contradiction": tool_input.contradiction,
        },
        images=list_drawings(context),
        find_problems=create_reply_check(source, context.output_language),
    )
    # The user's choice prevails over the model's.
    analysis.contradiction = tool_input.contradiction or analysis.contradiction
    return analysis


def find_unselected_principles(reply: IdeasReply, principles: list[TrizEntry]) -> list[str]:
    numbers = [principle.number for principle in principles]
    return [
        f"ideas.{index}.principleNumber must be one of {numbers}, got {idea.principle_number}"
        for index, idea in enumerate(reply.ideas)
        if idea.principle_number not in numbers
    ]


async def propose_ideas(
    context: ToolContext, source: str, problem: dict[str, object], principles: list[TrizEntry]
) -> list[Idea]:
    check_reply = create_reply_check(source, context.output_language)
    reply = await generate_reply(
        context,
        IDEAS_PROMPT,
        {**problem, "principles": principles, "attachments": list_attachment_texts(context)},
        variables={"idea_count": DIRECTION_COUNT},
        images=list_drawings(context),
        find_problems=lambda reply: (
            check_reply(reply) + find_unselected_principles(reply, principles)
        ),
    )
    ideas_by_title = {idea.title.casefold(): idea for idea in reply.ideas}
    return list(ideas_by_title.values())[:DIRECTION_COUNT]


async def assess_idea(
    context: ToolContext, source: str, problem: dict[str, object], idea: Idea, ideas: list[Idea]
) -> DiscoveryDirection:
    assessment = await generate_reply(
        context,
        ASSESSMENT_PROMPT,
        {**problem, "idea": idea, "otherIdeas": [other for other in ideas if other is not idea]},
        find_problems=create_reply_check(source, context.output_language),
    )
    return DiscoveryDirection(
        principle=LOCALES[context.output_language].get_principle(idea.principle_number),
        title=idea.title,
        summary=idea.summary,
        features=assessment.features,
        verdict=assessment.verdict,
        reason=assessment.reason,
        next_step=assessment.next_step,
    )


def describe_contradiction(
    tool_input: DiscoveryInput, analysis: AnalysisReply, locale: DiscoveryLocale
) -> DiscoveryContradiction:
    return DiscoveryContradiction(
        improving=locale.get_parameter(analysis.contradiction.improving),
        worsening=locale.get_parameter(analysis.contradiction.worsening),
        statement=analysis.contradiction_statement,
        is_inferred=tool_input.contradiction is None,
    )


def sort_by_verdict(directions: list[DiscoveryDirection]) -> list[DiscoveryDirection]:
    return sorted(directions, key=lambda direction: list(DirectionVerdict).index(direction.verdict))


async def run_discovery(tool_input: DiscoveryInput, context: ToolContext) -> DiscoveryOutput:
    locale = LOCALES[context.output_language]
    source = join_source_text(tool_input.problem_statement, context)
    analysis = await analyze_problem(tool_input, context, source)
    selection = select_principles(analysis.contradiction)
    principles = [locale.get_principle(number) for number in selection.numbers]
    problem = {"problemStatement": tool_input.problem_statement, "analysis": analysis}

    await context.report_progress(Progress(stage=Stage.WRITING))
    ideas = await propose_ideas(context, source, problem, principles)
    directions = await run_stage(
        context,
        Stage.CHECKING,
        [assess_idea(context, source, problem, idea, ideas) for idea in ideas],
    )
    return DiscoveryOutput(
        contradiction=describe_contradiction(tool_input, analysis, locale),
        ideal_result=analysis.ideal_result,
        directions=sort_by_verdict(directions),
        verdict_note=locale.verdict_note,
        principles=principles,
        principle_basis=selection.basis,
        principle_note=locale.principle_notes[selection.basis],
    )
