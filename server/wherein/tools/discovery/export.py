from wherein.patent.languages import Language
from wherein.tools.discovery.localization import LOCALES, DiscoveryLocale
from wherein.tools.discovery.schemas import DiscoveryDirection, DiscoveryOutput, TrizEntry


def format_principle_name(principle: TrizEntry) -> str:
    return f"TRIZ {principle.number} · {principle.name}"


def format_contradiction(output: DiscoveryOutput, locale: DiscoveryLocale) -> str:
    labels = locale.export
    lines = [
        labels.contradiction,
        labels.improving + output.contradiction.improving.name,
        labels.worsening + output.contradiction.worsening.name,
        output.contradiction.statement,
        labels.ideal_result + output.ideal_result,
    ]
    return "\n".join(lines)


def format_direction(number: int, direction: DiscoveryDirection, locale: DiscoveryLocale) -> str:
    labels = locale.export
    lines = [
        f"{number}. [{locale.verdicts[direction.verdict]}] {direction.title}",
        labels.principle + format_principle_name(direction.principle),
        direction.summary,
        labels.features,
        *(f"- {feature}" for feature in direction.features),
        labels.reason + direction.reason,
        labels.next_step + direction.next_step,
    ]
    return "\n".join(lines)


def format_discovery(output: DiscoveryOutput, language: Language) -> str:
    locale = LOCALES[language]
    paragraphs = [
        format_contradiction(output, locale),
        f"{locale.export.directions}\n{output.verdict_note}",
        *(
            format_direction(number, direction, locale)
            for number, direction in enumerate(output.directions, start=1)
        ),
        f"{locale.export.principles}\n{output.principle_note}",
        *(
            f"{format_principle_name(principle)}\n{principle.explanation}"
            for principle in output.principles
        ),
    ]
    return "\n\n".join(paragraphs)
