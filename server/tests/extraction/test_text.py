import pytest

from wherein.extraction.characters import normalize_text
from wherein.extraction.plain_text import read_plain_text
from wherein.extraction.reflow import reflow_pages

LONG_LINE = "A sleeve slides over the hinge and locks the"


@pytest.mark.parametrize(
    ("text", "encoding"),
    [
        ("The sleeve’s bore is 12 µm wider, at 20 °C.", "cp1252"),
        ("The sleeve’s bore is 12 µm wider, at 20 °C.", "utf-8-sig"),
        ("Noël Gâté’s sleeve has a bore that is 12 µm wider at 20 °C.", "utf-8"),
        ("套筒滑过铰链后自动锁定，向后拉动即可折叠。", "gb18030"),
        ("套筒滑過鉸鏈後自動鎖定，向後拉動即可摺疊。", "big5"),
        ("슬리브가 힌지 위로 미끄러져 스스로 잠긴다.", "euc-kr"),
        ("スリーブがヒンジの上を滑り、固定される。", "shift-jis"),
        ("スリーブがヒンジの上を滑り、固定される。", "utf-16"),
    ],
)
def test_text_file_is_decoded(write_file, text, encoding):
    assert read_plain_text(write_file(text.encode(encoding))) == text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("a \r\nb\rc\n\n\n\nd", "a\nb\nc\n\nd"),
        ("hin\x00ge\x1a", "hinge"),
        ("ﬁber", "fiber"),
        ("\u2f00种\u2f45法", "一种方法"),
        ("１０ m² ①", "１０ m² ①"),
    ],
)
def test_normalization_changes_only_invisible_differences(text, expected):
    assert normalize_text(text) == expected


def test_wrapped_english_line_is_joined_with_a_space():
    assert reflow_pages([f"{LONG_LINE}\r\narm."]) == f"{LONG_LINE} arm."


def test_wrapped_chinese_line_is_joined_without_a_space():
    line = "套筒滑过铰链后自动锁定，向后拉动套筒即可折"

    assert reflow_pages([f"{line}\n叠机臂。"]) == f"{line}叠机臂。"


@pytest.mark.parametrize("next_line", ["[0002] The arm", "2. The arm", "(a) a pin", "【請求項２】"])
def test_numbered_line_starts_a_paragraph(next_line):
    assert reflow_pages([f"{LONG_LINE}\n{next_line}"]) == f"{LONG_LINE}\n{next_line}"


def test_heading_keeps_its_own_line():
    assert reflow_pages([f"SUMMARY\n{LONG_LINE}"]) == f"SUMMARY\n{LONG_LINE}"


def test_hyphenated_word_is_rejoined():
    assert reflow_pages(["im-\nproved, improved"]) == "improved, improved"


def test_compound_at_a_line_end_keeps_its_hyphen():
    assert reflow_pages(["a spring\ufffeloaded pin"]) == "a spring-loaded pin"


def test_word_split_without_a_hyphen_is_rejoined():
    assert reflow_pages([f"{LONG_LINE} sle\neve."]) == f"{LONG_LINE} sleeve."


def test_two_words_that_also_form_a_compound_stay_apart():
    line = "A pin in a slot moves to a stop, into a bore, and in"

    assert reflow_pages([f"{line}\nto lock."]) == f"{line} to lock."


def test_korean_word_split_between_syllables_is_rejoined():
    line = "슬리브가 힌지 위로 미끄러져 잠긴 다음 그 슬리"

    assert reflow_pages([f"{line}\n브를 당긴다."]) == f"{line}브를 당긴다."


def test_paragraph_continues_on_the_next_page():
    assert reflow_pages([LONG_LINE, "arm.", "A pin."]) == f"{LONG_LINE} arm.\n\nA pin."


def test_korean_ending_on_the_next_line_is_rejoined():
    line = "슬리브가 힌지 위로 미끄러지도록 스프링을 씁"

    assert reflow_pages([f"{line}\n니다."]) == f"{line}니다."
