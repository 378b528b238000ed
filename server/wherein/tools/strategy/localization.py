from pydantic import BaseModel

from wherein.patent.locales import load_locales
from wherein.patent.offices import Office
from wherein.tools.strategy.schemas import FilingRuleTopic, FilingStepKind


class StepTemplate(BaseModel):
    """Either string may contain `{offices}`."""

    title: str
    detail: str


class ExportLabels(BaseModel):
    """An inline label includes its colon, whose form depends on the language."""

    warning: str
    framing: str
    problem: str
    solution: str
    detectability: str
    design_arounds: str
    portfolio: str
    core: str
    surrounding: str
    defensive: str
    rationale: str
    trade_secrets: str
    timeline: str
    month: str
    jurisdictions: str


class StrategyLocale(BaseModel):
    list_separator: str
    publication_form: str
    publication_warning: str
    disclosure_warning: str
    rules_note: str
    timeline: dict[FilingStepKind, StepTemplate]
    topics: dict[FilingRuleTopic, str]
    office_names: dict[Office, str]
    # Templates without figures: filing_rules.py supplies every period.
    rules: dict[Office, dict[FilingRuleTopic, str]]
    export: ExportLabels


LOCALES = load_locales("wherein.tools.strategy", StrategyLocale)
