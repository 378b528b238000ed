import pytest

from wherein.patent.languages import Language
from wherein.patent.text.length import count_words
from wherein.patent.text.scripts import detect_language, is_written_in

SENTENCES = {
    Language.EN: "The lamp (灯) has a heavy base.",
    Language.ZH_HANS: "这种LED灯具有较重的底座。",
    Language.ZH_HANT: "這種LED燈具有較重的底座。",
    Language.KO: "이 LED 조명은 Bluetooth 모듈을 가진다.",
    Language.JA: "このLED照明は重い台座を備える。",
}


@pytest.mark.parametrize("language", Language)
def test_detects_language(language):
    assert detect_language(SENTENCES[language]) is language


@pytest.mark.parametrize("language", Language)
def test_sentence_is_written_in_one_language(language):
    assert [other for other in Language if is_written_in(SENTENCES[language], other)] == [language]


@pytest.mark.parametrize(
    ("title", "language"), [("照明装置", "ja"), ("照明工具", "zh-Hans"), ("照明工具", "zh-Hant")]
)
def test_title_in_shared_characters_is_accepted(title, language):
    assert is_written_in(title, Language(language))


@pytest.mark.parametrize(
    ("text", "language", "expected"),
    [("A heavy\nbase.", "en", 3), ("무거운 받침대", "ko", 2), ("重い 台座。", "ja", 5)],
)
def test_counts_words_or_characters(text, language, expected):
    assert count_words(text, Language(language)) == expected


@pytest.mark.parametrize(
    ("text", "language"),
    [
        ("SiC MOSFET", "ja"),
        ("非水電解質二次電池用正極活物質及び非水電解質二次電池", "ja"),
        ("吡唑衍生物", "zh-Hant"),
        ("噁唑衍生物", "zh-Hans"),
        ("The phrase “在适当的时机向所述客户端推送” is unclear.", "en"),
    ],
)
def test_acronyms_chemical_names_and_quotations_do_not_change_the_language(text, language):
    assert is_written_in(text, Language(language))


@pytest.mark.parametrize("text", ["FOLDING ARM", "“The arm folds.”"])
def test_english_in_capitals_or_quotation_marks_is_not_japanese(text):
    assert not is_written_in(text, Language.JA)
