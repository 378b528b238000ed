"""Seeds the demo account: a Standard plan, three projects and a finished run of every tool."""

from dataclasses import replace
from functools import partial
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import select

from dev.language_model import FakeLanguageModel
from dev.samples.discovery import SAMPLE_PROBLEM_STATEMENTS
from dev.samples.invention import SAMPLE_DESCRIPTION, SAMPLE_FIELD_OF_ART, SAMPLE_TITLE
from dev.samples.translation.parallel_texts import build_sample_text
from dev.store import StoreEvent
from wherein.accounts.service import get_or_create_user
from wherein.context import AppContext
from wherein.core.clock import get_current_time
from wherein.integrations.stores.purchases import Plan
from wherein.models.accounts import User
from wherein.models.base import JsonObject
from wherein.models.credits import Tier
from wherein.models.projects import Project
from wherein.models.subscriptions import BillingInterval, Store
from wherein.patent.languages import Language
from wherein.projects.schemas import ProjectCreation
from wherein.projects.service import create_project
from wherein.runs.creation import create_run
from wherein.runs.execution import execute_run
from wherein.runs.schemas import RunRequest
from wherein.subscriptions.schemas import PurchaseReport
from wherein.subscriptions.verification import verify_purchase
from wherein.tools.context import Sources
from wherein.tools.costs import compute_cost
from wherein.tools.registry import ToolInput

DEMO_EMAIL = "demo@example.com"

# The sample model writes only about the drone arm, so these projects have no runs.
PROJECTS_WITHOUT_RUNS = [
    ProjectCreation(
        title="Self-cleaning lidar window",
        description=(
            "A ring of piezoelectric elements is bonded to the rim of a lidar's cover glass. When "
            "the light that the glass scatters back rises in one sector, only the elements beside "
            "that sector vibrate, in sequence, so that a traveling wave pushes water and mud into "
            "a gutter. The lidar keeps scanning meanwhile, and needs no wiper or washer fluid."
        ),
    ),
    ProjectCreation(
        title="Cold plate for battery packs",
        description=(
            "Two stamped aluminum sheets form one coolant channel under each row of cells. A "
            "bimetal tab at the outlet of each channel bends open as its coolant warms, so the "
            "hottest row draws the most flow without sensors or powered valves. A notch in the tab "
            "keeps a small flow going while it is closed."
        ),
    ),
]


async def subscribe_to_standard(context: AppContext, user_id: UUID) -> None:
    event = StoreEvent(customer=DEMO_EMAIL, action=Plan(Tier.STANDARD, BillingInterval.MONTH))
    report = PurchaseReport(store=Store.APP_STORE, token=event.model_dump_json())
    await verify_purchase(context, user_id, report, get_current_time())


async def seed_run(
    context: AppContext, project: Project, fields: JsonObject, language: Language = Language.EN
) -> UUID:
    tool_input: ToolInput = TypeAdapter(ToolInput).validate_python(fields)
    request = RunRequest(
        id=uuid4(),
        project_id=project.id,
        output_language=language,
        expected_cost=compute_cost(tool_input, Sources()),
        input=tool_input,
    )
    async with context.create_session() as session:
        task = await create_run(session, context, project.user_id, request)
    if task is not None:
        await execute_run(context, task)
    return request.id


async def seed_runs(context: AppContext, project: Project) -> None:
    run_tool = partial(seed_run, context, project)
    description = project.description
    await run_tool(
        {"tool": "discovery", "problemStatement": SAMPLE_PROBLEM_STATEMENTS[Language.EN]}
    )
    await run_tool(
        {"tool": "strategy", "description": description, "jurisdictions": ["US", "EP", "CN"]}
    )
    await run_tool({"tool": "fto", "productDescription": description})
    await run_tool(
        {
            "tool": "translation",
            "sourceText": build_sample_text(Language.EN),
            "sourceLanguage": "en",
        },
        Language.JA,
    )
    draft_run_id = await run_tool(
        {
            "tool": "drafting",
            "description": description,
            "fieldOfArt": SAMPLE_FIELD_OF_ART,
            "claimCount": 12,
        }
    )
    await run_tool({"tool": "mock_exam", "draftRunId": draft_run_id, "office": "US"})


async def seed_demo_account(context: AppContext) -> None:
    async with context.create_session() as session:
        if await session.scalar(select(User.id).where(User.email == DEMO_EMAIL)):
            return
        user = await get_or_create_user(session, context.settings, DEMO_EMAIL, Language.EN)
        for values in PROJECTS_WITHOUT_RUNS:
            await create_project(session, user.id, values)
        project = await create_project(
            session, user.id, ProjectCreation(title=SAMPLE_TITLE, description=SAMPLE_DESCRIPTION)
        )
    await subscribe_to_standard(context, user.id)
    # Seeding never calls a real provider, even when AI_BASE_URL is set.
    services = replace(context.services, language_model=FakeLanguageModel())
    await seed_runs(replace(context, services=services), project)
