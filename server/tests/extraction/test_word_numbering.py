import pytest

from tests.support.files import build_paragraph
from wherein.extraction.word.number_formats import format_number


def build_level(index, number_format, template):
    return (
        f'<w:lvl w:ilvl="{index}"><w:start w:val="1"/><w:numFmt w:val="{number_format}"/>'
        f'<w:lvlText w:val="{template}"/></w:lvl>'
    )


def build_definition(definition_id, content):
    return f'<w:abstractNum w:abstractNumId="{definition_id}">{content}</w:abstractNum>'


def build_list(list_id, definition_id=0, overrides=""):
    definition = f'<w:abstractNumId w:val="{definition_id}"/>'
    return f'<w:num w:numId="{list_id}">{definition}{overrides}</w:num>'


def build_item(text, list_id=1, level=0, properties=""):
    numbering = f'<w:numPr><w:ilvl w:val="{level}"/><w:numId w:val="{list_id}"/></w:numPr>'
    return build_paragraph(text, numbering + properties)


CLAIM_LEVELS = build_level(0, "decimal", "%1.") + build_level(1, "lowerLetter", "(%2)")
CLAIM_LIST = build_definition(0, CLAIM_LEVELS) + build_list(1)
CLAIM_STYLES = (
    '<w:style w:styleId="Claim"><w:pPr><w:numPr><w:numId w:val="1"/></w:numPr></w:pPr></w:style>'
    '<w:style w:styleId="Dependent"><w:basedOn w:val="Claim"/></w:style>'
)


def test_sublevel_restarts_in_each_claim(read_body):
    body = "".join(build_item("x", level=level) for level in (0, 1, 1, 0, 1))

    assert read_body(body, numbering=CLAIM_LIST) == "1. x\n(a) x\n(b) x\n2. x\n(a) x"


def test_numbering_is_inherited_from_a_base_style(read_body):
    body = build_item("A") + build_paragraph("B", '<w:pStyle w:val="Dependent"/>')

    assert read_body(body, numbering=CLAIM_LIST, styles=CLAIM_STYLES) == "1. A\n2. B"


def test_list_id_zero_removes_the_numbering_of_a_style(read_body):
    body = build_item("A", list_id=0, properties='<w:pStyle w:val="Claim"/>')

    assert read_body(body, numbering=CLAIM_LIST, styles=CLAIM_STYLES) == "A"


def test_deleted_claim_takes_no_number(read_body):
    body = build_item("A") + build_item("", properties="<w:rPr><w:del/></w:rPr>") + build_item("C")

    assert read_body(body, numbering=CLAIM_LIST) == "1. A\n2. C"


def test_lists_of_one_definition_continue_each_other(read_body):
    body = build_item("A") + build_item("B", list_id=2)

    assert read_body(body, numbering=CLAIM_LIST + build_list(2)) == "1. A\n2. B"


def test_start_override_applies_once(read_body):
    override = '<w:lvlOverride w:ilvl="0"><w:startOverride w:val="21"/></w:lvlOverride>'
    numbering = CLAIM_LIST + build_list(2, overrides=override)
    body = build_item("A") + build_item("B", list_id=2) + build_item("C", list_id=2)

    assert read_body(body, numbering=numbering) == "1. A\n21. B\n22. C"


def test_definition_is_resolved_through_a_list_style(read_body):
    style = build_definition(0, '<w:styleLink w:val="Claims"/>' + CLAIM_LEVELS)
    link = build_definition(1, '<w:numStyleLink w:val="Claims"/>')

    assert read_body(build_item("A"), numbering=style + link + build_list(1, 1)) == "1. A"


@pytest.mark.parametrize(
    ("number_format", "template", "expected"),
    [("decimalFullWidth", "【請求項%1】", "【請求項１】 A"), ("bullet", "\uf0a7", "• A")],
)
def test_label_follows_its_template(read_body, number_format, template, expected):
    numbering = build_definition(0, build_level(0, number_format, template)) + build_list(1)

    assert read_body(build_item("A"), numbering=numbering) == expected


@pytest.mark.parametrize(
    ("number", "number_format", "expected"),
    [
        (7, "decimalZero", "07"),
        (12, "0001, 0002, 0003, ...", "0012"),
        (28, "lowerLetter", "bb"),
        (49, "upperRoman", "XLIX"),
        (10, "chineseCounting", "十"),
        (21, "taiwaneseCountingThousand", "二十一"),
        (105, "chineseCountingThousand", "一百零五"),
        (110, "chineseCountingThousand", "一百一十"),
        (105, "japaneseCounting", "百五"),
        (3, "ganada", "다"),
        (2, "aiueoFullWidth", "イ"),
        (20, "decimalEnclosedCircle", "⑳"),
        (21, "decimalEnclosedCircle", "21"),
        (2_000_000_000, "lowerLetter", "2000000000"),
    ],
)
def test_number_is_formatted_as_word_displays_it(number, number_format, expected):
    assert format_number(number, number_format) == expected
