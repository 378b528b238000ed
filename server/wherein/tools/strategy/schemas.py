from enum import StrEnum
from typing import Literal

from pydantic import Field

from wherein.core.schema import InputSchema, Schema
from wherein.patent.offices import Office
from wherein.tools.fields import Description


class StrategyInput(InputSchema):
    tool: Literal["strategy"]
    description: Description
    jurisdictions: list[Office] = Field(min_length=1, max_length=len(Office))


class PriorDisclosure(Schema):
    """A sign in the user's text that the invention is already public."""

    warning: str
    # None when the model's quote is not in the user's text.
    quote: str | None


class InventionFraming(Schema):
    headline: str
    problem: str
    solution: str
    detectability: str
    design_arounds: list[str]


class PortfolioItem(Schema):
    title: str
    # The kind of protection, such as "Apparatus and method claims".
    form: str
    scope: str
    rationale: str
    # Set exactly when the advice is to publish instead of filing.
    publication_warning: str | None = None


class Portfolio(Schema):
    core: PortfolioItem
    surrounding: list[PortfolioItem]
    defensive: list[PortfolioItem]


class TradeSecret(Schema):
    title: str
    rationale: str


class FilingStepKind(StrEnum):
    FIRST_FILING = "first_filing"
    PCT_APPLICATION = "pct_application"
    DIRECT_FILING = "direct_filing"
    NON_PCT_FILING = "non_pct_filing"
    PUBLICATION = "publication"
    NATIONAL_PHASE = "national_phase"


class FilingStep(Schema):
    kind: FilingStepKind
    # Counted from the first filing.
    month: int
    offices: list[Office]
    title: str
    detail: str


class FilingRuleTopic(StrEnum):
    GRACE_PERIOD = "grace_period"
    PCT = "pct"
    EARLY_FILING = "early_filing"
    UTILITY_MODEL = "utility_model"
    FOREIGN_FILING = "foreign_filing"


class FilingRule(Schema):
    topic: FilingRuleTopic
    label: str
    text: str


class JurisdictionNotes(Schema):
    """The model writes `headline` and `advice`; `rules` come from the filing table."""

    office: Office
    name: str
    headline: str
    advice: list[str]
    rules: list[FilingRule]


class StrategyOutput(Schema):
    tool: Literal["strategy"] = "strategy"
    prior_disclosure: PriorDisclosure | None
    framing: InventionFraming
    portfolio: Portfolio
    trade_secrets: list[TradeSecret]
    timeline: list[FilingStep]
    jurisdictions: list[JurisdictionNotes]
    rules_note: str
