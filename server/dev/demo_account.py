"""Seeds the demo account."""

from sqlalchemy import select

from dev.samples.invention import SAMPLE_DESCRIPTION, SAMPLE_TITLE
from wherein.accounts.service import get_or_create_user
from wherein.context import AppContext
from wherein.core.clock import get_current_time
from wherein.credits.adjustments import grant_adjustment
from wherein.models.accounts import User
from wherein.patent.languages import Language
from wherein.projects.schemas import ProjectCreation
from wherein.projects.service import create_project

DEMO_EMAIL = "demo@example.com"


async def seed_demo_account(context: AppContext) -> None:
    async with context.create_session() as session:
        if await session.scalar(select(User.id).where(User.email == DEMO_EMAIL)):
            return
        user = await get_or_create_user(session, context.settings, DEMO_EMAIL, Language.EN)
        await grant_adjustment(session, DEMO_EMAIL, 300, get_current_time())
        await create_project(
            session, user.id, ProjectCreation(title=SAMPLE_TITLE, description=SAMPLE_DESCRIPTION)
        )
