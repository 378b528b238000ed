"""Checks that apply to a whole model reply. Each returns problems for `generate_reply`."""

from collections.abc import Callable, Collection, Iterable

from pydantic import BaseModel

from wherein.patent.citations import find_unsupplied_patent_numbers
from wherein.patent.languages import LANGUAGE_NAMES, Language
from wherein.patent.text.scripts import is_written_in


def collect_texts(value: object, excluded_fields: Collection[str] = ()) -> list[str]:
    """Return the strings in `value` at any depth. Enum members are not text."""
    if type(value) is str:
        return [value]
    if isinstance(value, BaseModel):
        value = [child for name, child in value if name not in excluded_fields]
    if isinstance(value, list):
        return [text for child in value for text in collect_texts(child, excluded_fields)]
    return []


def find_invented_patent_numbers(reply: BaseModel | list[str], source: str) -> list[str]:
    """Return one problem for each patent number that is in `reply` but not in `source`."""
    text = " | ".join(collect_texts(reply))
    numbers = [text[start:end] for start, end in find_unsupplied_patent_numbers(text, source)]
    return [
        f'"{number}" is not in the source material. Remove it and every statement about it.'
        for number in dict.fromkeys(numbers)
    ]


def find_language_problems(texts: Iterable[str], language: Language) -> list[str]:
    if all(is_written_in(text, language) for text in texts):
        return []
    return [f"The whole reply must be written in {LANGUAGE_NAMES[language]}."]


def find_wrong_language(
    reply: BaseModel, language: Language, excluded_fields: Collection[str] = ()
) -> list[str]:
    """Judge the text as a whole, since a short field may be only a foreign technical term.

    `excluded_fields` names the fields, at any depth, that keep their source's language (quotes).
    """
    return find_language_problems(["\n".join(collect_texts(reply, excluded_fields))], language)


def create_reply_check(
    source: str, language: Language, excluded_fields: Collection[str] = ()
) -> Callable[[BaseModel], list[str]]:
    """Combine both checks into a `find_problems` function."""
    return lambda reply: [
        *find_invented_patent_numbers(reply, source),
        *find_wrong_language(reply, language, excluded_fields),
    ]
