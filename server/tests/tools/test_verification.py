from pydantic import BaseModel

from wherein.patent.languages import Language
from wherein.tools.verification import find_invented_patent_numbers, find_wrong_language


class Item(BaseModel):
    text: str
    quote: str = ""


class Reply(BaseModel):
    items: list[Item]


def build_reply(*texts, quote=""):
    return Reply(items=[Item(text=text, quote=quote) for text in texts])


def test_invented_patent_number_in_nested_fields_is_reported_once():
    reply = build_reply("See US 9,876,543.", "US 9,876,543 is close.")

    assert find_invented_patent_numbers(reply, "A folding arm.") == [
        '"US 9,876,543" is not in the source material. Remove it and every statement about it.'
    ]


def test_supplied_patent_number_in_another_spelling_is_accepted():
    assert find_invented_patent_numbers(build_reply("See US 9,876,543."), "US9876543B2") == []


def test_simplified_chinese_is_rejected_for_traditional_output():
    problems = find_wrong_language(build_reply("这个铰链会松动。"), Language.ZH_HANT)

    assert problems == ["The whole reply must be written in Traditional Chinese (Taiwan)."]


def test_foreign_technical_term_does_not_decide_the_language():
    reply = build_reply("Bluetooth", "슬리브가 힌지를 덮습니다.")

    assert find_wrong_language(reply, Language.KO) == []


def test_excluded_field_does_not_decide_the_language():
    reply = build_reply(
        "不明確です。", quote="the sleeve slides along the boom and covers the hinge"
    )

    assert find_wrong_language(reply, Language.JA, excluded_fields=["quote"]) == []
