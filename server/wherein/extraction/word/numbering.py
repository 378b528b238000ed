"""Computes automatic list labels, such as claim and paragraph numbers, which Word never stores."""

import re
from collections import defaultdict
from dataclasses import dataclass

from wherein.extraction.word.number_formats import format_number
from wherein.extraction.word.package import (
    Element,
    find_child,
    get_attribute,
    get_value,
    index_children,
    is_enabled,
)

LEVEL_PLACEHOLDER = re.compile(r"%([1-9])")


@dataclass(frozen=True)
class Level:
    start: int
    number_format: str
    template: str
    suffix: str
    style_id: str | None
    # Legal numbering shows every level as a decimal number.
    is_legal: bool
    is_restarted_by_parent: bool


@dataclass(frozen=True)
class NumberedList:
    # Lists with the same abstract definition continue each other's numbers.
    definition_id: str | None
    levels: dict[int, Level]
    # Each override applies to the list's first paragraph at that level, and is then removed.
    start_overrides: dict[int, int]


def parse_level(element: Element) -> Level:
    # A custom format is nested in mc:AlternateContent.
    format_element = element.find(".//{*}numFmt")
    number_format = get_attribute(format_element, "format") or get_attribute(format_element, "val")
    return Level(
        start=int(get_value(element, "start") or 0),
        number_format=number_format or "decimal",
        template="•" if number_format == "bullet" else get_value(element, "lvlText") or "",
        suffix="" if get_value(element, "suff") == "nothing" else " ",
        style_id=get_value(element, "pStyle"),
        is_legal=is_enabled(element, "isLgl"),
        is_restarted_by_parent=get_value(element, "lvlRestart") != "0",
    )


def parse_list(instance: Element, definition: Element | None) -> NumberedList:
    level_elements = index_children(definition, "lvl", "ilvl")
    start_overrides = {}
    for index, override in index_children(instance, "lvlOverride", "ilvl").items():
        if (level_element := find_child(override, "lvl")) is not None:
            level_elements[index] = level_element
        if start := get_value(override, "startOverride"):
            start_overrides[int(index or 0)] = int(start)
    levels = {int(index or 0): parse_level(element) for index, element in level_elements.items()}
    return NumberedList(get_attribute(definition, "abstractNumId"), levels, start_overrides)


def parse_lists(numbering: Element | None) -> dict[str | None, NumberedList]:
    definitions = index_children(numbering, "abstractNum", "abstractNumId")
    list_styles = {get_value(element, "styleLink"): element for element in definitions.values()}
    lists = {}
    for list_id, instance in index_children(numbering, "num", "numId").items():
        definition = definitions.get(get_value(instance, "abstractNumId"))
        if style_id := get_value(definition, "numStyleLink"):
            definition = list_styles.get(style_id)
        lists[list_id] = parse_list(instance, definition)
    return lists


def format_label(levels: dict[int, Level], level_index: int, counters: dict[int, int]) -> str:
    level = levels[level_index]

    def format_placeholder(match: re.Match[str]) -> str:
        index = int(match[1]) - 1
        cited_level = levels.get(index, level)
        is_decimal = level.is_legal and cited_level.number_format != "decimalZero"
        number_format = "decimal" if is_decimal else cited_level.number_format
        return format_number(counters.get(index, cited_level.start), number_format)

    label = LEVEL_PLACEHOLDER.sub(format_placeholder, level.template)
    return label + level.suffix if label else ""


class ListNumbering:
    """Labels the paragraphs of one document, which must be passed in reading order."""

    def __init__(self, numbering: Element | None, styles: Element | None) -> None:
        self.lists = parse_lists(numbering)
        self.styles = index_children(styles, "style", "styleId")
        self.counters: defaultdict[str | None, dict[int, int]] = defaultdict(dict)

    def list_style_ids(self, paragraph: Element) -> list[str]:
        """Return the paragraph's style, then each style that it is based on."""
        style_ids: list[str] = []
        style_id = get_value(paragraph, "pPr/pStyle")
        while style_id and style_id in self.styles and style_id not in style_ids:
            style_ids.append(style_id)
            style_id = get_value(self.styles[style_id], "basedOn")
        return style_ids

    def get_inherited_value(self, paragraph: Element, path: str) -> str | None:
        styles = [self.styles[style_id] for style_id in self.list_style_ids(paragraph)]
        return next(filter(None, (get_value(owner, path) for owner in [paragraph, *styles])), None)

    def find_level_index(self, paragraph: Element, levels: dict[int, Level]) -> int:
        if index := self.get_inherited_value(paragraph, "pPr/numPr/ilvl"):
            return int(index)
        style_ids = self.list_style_ids(paragraph)
        return next((index for index, level in levels.items() if level.style_id in style_ids), 0)

    def increment_counter(self, numbered_list: NumberedList, level_index: int) -> dict[int, int]:
        counters = self.counters[numbered_list.definition_id]
        for index, level in numbered_list.levels.items():
            if index < level_index:
                counters.setdefault(index, level.start)
            elif index == level_index:
                next_number = counters.get(index, level.start - 1) + 1
                counters[index] = numbered_list.start_overrides.pop(index, next_number)
            elif level.is_restarted_by_parent:
                counters.pop(index, None)
        return counters

    def assign_label(self, paragraph: Element) -> str:
        """Return an empty string for a paragraph that is in no list."""
        numbered_list = self.lists.get(self.get_inherited_value(paragraph, "pPr/numPr/numId"))
        if numbered_list is None:
            return ""
        level_index = self.find_level_index(paragraph, numbered_list.levels)
        if level_index not in numbered_list.levels:
            return ""
        counters = self.increment_counter(numbered_list, level_index)
        return format_label(numbered_list.levels, level_index, counters)
