"""Publishes costs, limits and tiers, so that the app hard-codes none of them."""

from fastapi import APIRouter
from pydantic import BaseModel

from wherein.context import Context
from wherein.core import limits
from wherein.core.schema import Schema
from wherein.credits.rules import LOT_LIFETIME, MONTHLY_CREDITS, STARTER_CREDITS
from wherein.models.credits import Tier
from wherein.tools.costs import TOOL_COSTS, TRANSLATION_CHARACTERS_PER_CREDIT

router = APIRouter(tags=["configuration"])


class ToolCosts(BaseModel):
    """Keyed by tool name, which is snake_case. `translation` is that tool's minimum cost."""

    drafting: int
    discovery: int
    strategy: int
    mock_exam: int
    fto: int
    translation: int


class TierConfig(Schema):
    tier: Tier
    monthly_credits: int


class Limits(Schema):
    max_project_title_length: int = limits.MAX_PROJECT_TITLE_LENGTH
    min_description_length: int = limits.MIN_DESCRIPTION_LENGTH
    max_description_length: int = limits.MAX_DESCRIPTION_LENGTH
    max_field_of_art_length: int = limits.MAX_FIELD_OF_ART_LENGTH
    max_claim_count: int = limits.MAX_CLAIM_COUNT
    max_translation_length: int = limits.MAX_TRANSLATION_LENGTH
    max_run_text_length: int = limits.MAX_RUN_TEXT_LENGTH
    max_block_length: int = limits.MAX_BLOCK_LENGTH
    max_instruction_length: int = limits.MAX_INSTRUCTION_LENGTH
    rewrites_per_draft: int = limits.REWRITES_PER_DRAFT
    max_attachment_bytes: int = limits.MAX_ATTACHMENT_BYTES
    max_attachment_count: int = limits.MAX_ATTACHMENT_COUNT


class ClientConfig(Schema):
    ai_provider_name: str
    tool_costs: ToolCosts
    translation_characters_per_credit: int
    starter_credits: int
    credit_lifetime_days: int
    tiers: list[TierConfig]
    limits: Limits


@router.get("/client-config")
async def get_client_config(context: Context) -> ClientConfig:
    return ClientConfig(
        ai_provider_name=context.services.language_model.provider_name,
        tool_costs=ToolCosts.model_validate(TOOL_COSTS),
        translation_characters_per_credit=TRANSLATION_CHARACTERS_PER_CREDIT,
        starter_credits=STARTER_CREDITS,
        credit_lifetime_days=LOT_LIFETIME.days,
        tiers=[
            TierConfig(tier=tier, monthly_credits=amount)
            for tier, amount in MONTHLY_CREDITS.items()
        ],
        limits=Limits(),
    )
