"""The table of filing periods, and the rules and timeline that are built from it."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass

from wherein.patent.offices import Office
from wherein.tools.strategy.localization import StrategyLocale
from wherein.tools.strategy.schemas import FilingRule, FilingStep, FilingStepKind

PRIORITY_MONTHS = 12
PUBLICATION_MONTHS = 18
# For fewer PCT offices, the timeline shows direct filings instead of a PCT application.
MIN_PCT_OFFICE_COUNT = 2


@dataclass(frozen=True, kw_only=True)
class FilingPeriods:
    grace_months: int
    # None for an office outside the PCT.
    national_phase_months: int | None
    # How long a filing without claims holds its date.
    early_filing_months: int | None = None
    # The wait after a domestic filing that replaces a foreign-filing license.
    foreign_filing_months: int | None = None


FILING_PERIODS = {
    Office.US: FilingPeriods(
        grace_months=12, national_phase_months=30, early_filing_months=12, foreign_filing_months=6
    ),
    Office.EP: FilingPeriods(grace_months=6, national_phase_months=31),
    Office.CN: FilingPeriods(grace_months=6, national_phase_months=30),
    Office.TW: FilingPeriods(grace_months=12, national_phase_months=None),
    Office.KR: FilingPeriods(grace_months=12, national_phase_months=31, early_filing_months=14),
    Office.JP: FilingPeriods(grace_months=12, national_phase_months=30),
}


def list_filing_rules(office: Office, locale: StrategyLocale) -> list[FilingRule]:
    periods = {name: months for name, months in asdict(FILING_PERIODS[office]).items() if months}
    periods["priority_months"] = PRIORITY_MONTHS
    return [
        FilingRule(topic=topic, label=locale.topics[topic], text=template.format(**periods))
        for topic, template in locale.rules[office].items()
    ]


def build_step(
    locale: StrategyLocale, kind: FilingStepKind, month: int, offices: Sequence[Office] = ()
) -> FilingStep:
    template = locale.timeline[kind]
    names = locale.list_separator.join(locale.office_names[office] for office in offices)
    return FilingStep(
        kind=kind,
        month=month,
        offices=list(offices),
        title=template.title.format(offices=names),
        detail=template.detail.format(offices=names),
    )


def build_national_phase_steps(offices: list[Office], locale: StrategyLocale) -> list[FilingStep]:
    offices_by_month: dict[int, list[Office]] = {}
    for office in offices:
        if month := FILING_PERIODS[office].national_phase_months:
            offices_by_month.setdefault(month, []).append(office)
    return [
        build_step(locale, FilingStepKind.NATIONAL_PHASE, month, due_offices)
        for month, due_offices in offices_by_month.items()
    ]


def build_route_steps(offices: list[Office], locale: StrategyLocale) -> list[FilingStep]:
    """Return the filings that extend the first filing to `offices`."""
    pct_offices = [office for office in offices if FILING_PERIODS[office].national_phase_months]
    if len(pct_offices) < MIN_PCT_OFFICE_COUNT:
        return [build_step(locale, FilingStepKind.DIRECT_FILING, PRIORITY_MONTHS, offices)]
    steps = [build_step(locale, FilingStepKind.PCT_APPLICATION, PRIORITY_MONTHS, pct_offices)]
    if others := [office for office in offices if office not in pct_offices]:
        steps.append(build_step(locale, FilingStepKind.NON_PCT_FILING, PRIORITY_MONTHS, others))
    return steps + build_national_phase_steps(pct_offices, locale)


def build_timeline(offices: list[Office], locale: StrategyLocale) -> list[FilingStep]:
    steps = [
        build_step(locale, FilingStepKind.FIRST_FILING, 0),
        build_step(locale, FilingStepKind.PUBLICATION, PUBLICATION_MONTHS),
        *build_route_steps(offices, locale),
    ]
    return sorted(steps, key=lambda step: step.month)
