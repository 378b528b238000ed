"""Frames the invention, then plans the portfolio and advises on each office concurrently."""

import asyncio
from collections.abc import Callable

from pydantic import BaseModel

from wherein.patent.languages import Language
from wherein.patent.offices import Office
from wherein.patent.text.quotes import QuoteIndex
from wherein.tools.concurrency import run_stage
from wherein.tools.context import Progress, Stage, ToolContext
from wherein.tools.generation import Prompt, generate_reply
from wherein.tools.source_material import join_source_text, list_attachment_texts, list_drawings
from wherein.tools.strategy.filing_rules import build_timeline, list_filing_rules
from wherein.tools.strategy.localization import LOCALES, StrategyLocale
from wherein.tools.strategy.periods import Periods, find_periods, find_unsupplied_periods
from wherein.tools.strategy.replies import (
    DefensiveAction,
    DefensiveProposal,
    FramingReply,
    JurisdictionReply,
    PortfolioReply,
)
from wherein.tools.strategy.schemas import (
    InventionFraming,
    JurisdictionNotes,
    Portfolio,
    PortfolioItem,
    PriorDisclosure,
    StrategyInput,
    StrategyOutput,
    TradeSecret,
)
from wherein.tools.verification import create_reply_check

FRAMING_PROMPT = Prompt("strategy", "framing", FramingReply)
PORTFOLIO_PROMPT = Prompt("strategy", "portfolio", PortfolioReply)
JURISDICTION_PROMPT = Prompt("strategy", "jurisdiction", JurisdictionReply)

ReplyCheck = Callable[[BaseModel], list[str]]


def create_strategy_check(source: str, language: Language, allowed_periods: Periods) -> ReplyCheck:
    check_reply = create_reply_check(source, language, excluded_fields=["disclosure_quote"])
    return lambda reply: check_reply(reply) + find_unsupplied_periods(reply, allowed_periods)


async def advise_on_office(
    context: ToolContext, office: Office, framing: FramingReply, source: str
) -> JurisdictionNotes:
    """Allow no period at all: in this advice, even one from `source` would read as law."""
    locale = LOCALES[context.output_language]
    rules = list_filing_rules(office, locale)
    reply = await generate_reply(
        context,
        JURISDICTION_PROMPT,
        {"office": office, "framing": framing},
        variables={"office": office, "rules": rules},
        find_problems=create_strategy_check(source, context.output_language, allowed_periods={}),
    )
    return JurisdictionNotes(
        office=office,
        name=locale.office_names[office],
        headline=reply.headline,
        advice=reply.advice,
        rules=rules,
    )


def build_prior_disclosure(
    quote: str | None, source: str, locale: StrategyLocale
) -> PriorDisclosure | None:
    """Keep the warning even if `quote` is a paraphrase, since a missed disclosure costs rights."""
    if quote is None:
        return None
    match = QuoteIndex([source]).find_quote(quote)
    return PriorDisclosure(
        warning=locale.disclosure_warning, quote=match.wording if match else None
    )


def build_defensive_item(proposal: DefensiveProposal, locale: StrategyLocale) -> PortfolioItem:
    item = PortfolioItem.model_validate(proposal)
    if proposal.action is DefensiveAction.PUBLISH:
        item.form = locale.publication_form
        item.publication_warning = locale.publication_warning
    return item


def build_portfolio(
    framing: FramingReply, reply: PortfolioReply, locale: StrategyLocale
) -> Portfolio:
    return Portfolio(
        core=PortfolioItem.model_validate(framing.core),
        surrounding=[PortfolioItem.model_validate(proposal) for proposal in reply.surrounding],
        defensive=[build_defensive_item(proposal, locale) for proposal in reply.defensive],
    )


async def run_strategy(tool_input: StrategyInput, context: ToolContext) -> StrategyOutput:
    locale = LOCALES[context.output_language]
    offices = [office for office in Office if office in tool_input.jurisdictions]
    source = join_source_text(tool_input.description, context)
    supplied_periods = await asyncio.to_thread(find_periods, source)
    check_reply = create_strategy_check(source, context.output_language, supplied_periods)
    images = list_drawings(context)
    data = {"description": tool_input.description, "attachments": list_attachment_texts(context)}

    framing = await generate_reply(
        context, FRAMING_PROMPT, data, images=images, find_problems=check_reply
    )
    portfolio_data = {**data, "framing": framing, "offices": offices}
    portfolio_step = generate_reply(
        context, PORTFOLIO_PROMPT, portfolio_data, images=images, find_problems=check_reply
    )
    office_steps = [advise_on_office(context, office, framing, source) for office in offices]
    portfolio_reply, *notes = await run_stage(
        context, Stage.WRITING, [portfolio_step, *office_steps]
    )
    assert isinstance(portfolio_reply, PortfolioReply)

    await context.report_progress(Progress(stage=Stage.CHECKING))
    prior_disclosure = await asyncio.to_thread(
        build_prior_disclosure, framing.disclosure_quote, source, locale
    )
    return StrategyOutput(
        prior_disclosure=prior_disclosure,
        framing=InventionFraming.model_validate(framing),
        portfolio=build_portfolio(framing, portfolio_reply, locale),
        trade_secrets=[TradeSecret.model_validate(item) for item in portfolio_reply.trade_secrets],
        timeline=build_timeline(offices, locale),
        jurisdictions=notes,
        rules_note=locale.rules_note,
    )
