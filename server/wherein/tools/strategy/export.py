from wherein.patent.languages import Language
from wherein.tools.strategy.localization import LOCALES, ExportLabels
from wherein.tools.strategy.schemas import (
    FilingStep,
    InventionFraming,
    JurisdictionNotes,
    PortfolioItem,
    PriorDisclosure,
    StrategyOutput,
)


def format_prior_disclosure(disclosure: PriorDisclosure, labels: ExportLabels) -> str:
    warning = labels.warning + disclosure.warning
    return f"{warning}\n> {disclosure.quote}" if disclosure.quote else warning


def format_framing(framing: InventionFraming, labels: ExportLabels) -> str:
    lines = [
        framing.headline,
        labels.problem + framing.problem,
        labels.solution + framing.solution,
        labels.detectability + framing.detectability,
    ]
    if framing.design_arounds:
        lines += [labels.design_arounds, *(f"- {text}" for text in framing.design_arounds)]
    return "\n".join(lines)


def format_item(layer_label: str, item: PortfolioItem, labels: ExportLabels) -> str:
    lines = [
        f"[{layer_label}] {item.title}",
        item.form,
        item.scope,
        labels.rationale + item.rationale,
    ]
    if item.publication_warning:
        lines.append(labels.warning + item.publication_warning)
    return "\n".join(lines)


def format_step(step: FilingStep, labels: ExportLabels) -> str:
    return f"[{labels.month.format(month=step.month)}] {step.title}\n{step.detail}"


def format_jurisdiction(notes: JurisdictionNotes) -> str:
    lines = [
        f"{notes.name} · {notes.headline}",
        *(f"- {text}" for text in notes.advice),
        *(f"[{rule.label}] {rule.text}" for rule in notes.rules),
    ]
    return "\n".join(lines)


def format_strategy(output: StrategyOutput, language: Language) -> str:
    labels = LOCALES[language].export
    portfolio = output.portfolio
    paragraphs = []
    if output.prior_disclosure:
        paragraphs.append(format_prior_disclosure(output.prior_disclosure, labels))
    paragraphs += [labels.framing, format_framing(output.framing, labels)]
    paragraphs += [labels.portfolio, format_item(labels.core, portfolio.core, labels)]
    paragraphs += [format_item(labels.surrounding, item, labels) for item in portfolio.surrounding]
    paragraphs += [format_item(labels.defensive, item, labels) for item in portfolio.defensive]
    if output.trade_secrets:
        paragraphs.append(labels.trade_secrets)
        paragraphs += [f"{secret.title}\n{secret.rationale}" for secret in output.trade_secrets]
    paragraphs += [labels.timeline, *(format_step(step, labels) for step in output.timeline)]
    paragraphs += [labels.jurisdictions, *map(format_jurisdiction, output.jurisdictions)]
    return "\n\n".join([*paragraphs, output.rules_note])
