"""The model's replies. Fields are generated in order, so reasoning precedes each conclusion."""

from enum import StrEnum

from pydantic import Field

from wherein.core.schema import InputSchema
from wherein.tools.reply_fields import OptionalText, Prose, ProseList


class FilingProposal(InputSchema):
    title: Prose
    scope: Prose
    rationale: Prose
    form: Prose


class DefensiveAction(StrEnum):
    FILE = "file"
    PUBLISH = "publish"


class DefensiveProposal(FilingProposal):
    action: DefensiveAction


class SecretProposal(InputSchema):
    title: Prose
    rationale: Prose


class FramingReply(InputSchema):
    problem: Prose
    solution: Prose
    headline: Prose
    fallback_features: ProseList
    detectability: Prose
    design_arounds: ProseList
    core: FilingProposal
    disclosure_quote: OptionalText


class PortfolioReply(InputSchema):
    surrounding: list[FilingProposal] = Field(min_length=1)
    defensive: list[DefensiveProposal] = Field(min_length=1)
    trade_secrets: list[SecretProposal]


class JurisdictionReply(InputSchema):
    advice: ProseList = Field(min_length=1)
    headline: Prose
