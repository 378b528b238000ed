"""Routes that let tests and scripts control the dev server. Only loopback clients reach them."""

from ipaddress import ip_address

from fastapi import APIRouter, Depends, Request
from pydantic import AwareDatetime, Field

from dev.language_model import FakeLanguageModel, FakeModelMode
from dev.mailer import ConsoleMailer
from dev.samples.discovery import SAMPLE_PROBLEM_STATEMENTS
from dev.samples.invention import SAMPLE_DESCRIPTIONS, SAMPLE_FIELDS_OF_ART, SAMPLE_TITLES
from wherein.accounts.schemas import EmailAddress
from wherein.context import Context, Session
from wherein.core.clock import get_current_time
from wherein.core.errors import ApiError
from wherein.core.schema import InputSchema, Schema
from wherein.credits.adjustments import grant_adjustment
from wherein.jobs import run_jobs
from wherein.patent.languages import Language


async def require_loopback_client(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise ApiError(404, "not_found", "/dev routes accept only loopback clients")


router = APIRouter(prefix="/dev", dependencies=[Depends(require_loopback_client)])


class SentCode(Schema):
    code: str


class SampleInvention(Schema):
    title: str
    description: str
    field_of_art: str
    problem_statement: str


class CreditGrant(InputSchema):
    email: EmailAddress
    amount: int
    granted_at: AwareDatetime = Field(default_factory=get_current_time)


class ModelModeUpdate(InputSchema):
    mode: FakeModelMode


@router.get("/sign-in-code")
async def get_sign_in_code(email: EmailAddress, context: Context) -> SentCode:
    mailer = context.services.mailer
    if not isinstance(mailer, ConsoleMailer) or email not in mailer.codes_by_address:
        raise ApiError(404, "not_found", "no code was sent to that address")
    return SentCode(code=mailer.codes_by_address[email])


@router.get("/sample-invention")
async def get_sample_invention(language: Language) -> SampleInvention:
    return SampleInvention(
        title=SAMPLE_TITLES[language],
        description=SAMPLE_DESCRIPTIONS[language],
        field_of_art=SAMPLE_FIELDS_OF_ART[language],
        problem_statement=SAMPLE_PROBLEM_STATEMENTS[language],
    )


@router.post("/credits", status_code=204)
async def grant_dev_credits(body: CreditGrant, session: Session) -> None:
    await grant_adjustment(session, body.email, body.amount, body.granted_at)


@router.put("/language-model", status_code=204)
async def set_model_mode(body: ModelModeUpdate, context: Context) -> None:
    model = context.services.language_model
    if not isinstance(model, FakeLanguageModel):
        raise ApiError(409, "invalid_request", "AI_BASE_URL is set, so the model has no modes")
    model.mode = body.mode


@router.post("/jobs", status_code=204)
async def run_jobs_once(context: Context) -> None:
    await run_jobs(context, get_current_time())
