from io import BytesIO

import docx
import pytest

from tests.support.files import build_paragraph, build_run
from wherein.extraction.word.reader import read_docx


def build_math(structure, **arguments):
    content = "".join(
        f"<m:{name}><m:r><m:t>{text}</m:t></m:r></m:{name}>" for name, text in arguments.items()
    )
    return f"<m:{structure}>{content}</m:{structure}>"


def build_row(*texts, properties=""):
    cells = "".join(f"<w:tc>{build_paragraph(text)}</w:tc>" for text in texts)
    return f"<w:tr><w:trPr>{properties}</w:trPr>{cells}</w:tr>"


def test_default_word_template_is_numbered_through_its_list_style(write_file):
    document, output = docx.Document(), BytesIO()
    document.add_paragraph("An arm.", style="List Number")
    document.add_paragraph("The arm of claim 1.", style="List Number")
    document.save(output)

    assert read_docx(write_file(output.getvalue())) == "1. An arm.\n2. The arm of claim 1."


def test_strict_open_xml_is_read(read_body):
    namespace = "http://purl.oclc.org/ooxml/wordprocessingml/main"

    assert read_body(build_paragraph("A hinge."), namespace=namespace) == "A hinge."


def test_tracked_changes_are_accepted(read_body):
    changes = f"<w:del>{build_run('wood')}</w:del><w:ins>{build_run('steel')}</w:ins>"

    assert read_body(f"<w:p>{build_run('Made of ')}{changes}</w:p>") == "Made of steel"


def test_moved_text_appears_only_at_its_destination(read_body):
    source = f"<w:moveFrom>{build_run('pin')}</w:moveFrom>"
    destination = f"<w:moveTo>{build_run('pin')}</w:moveTo>"

    assert read_body(f"<w:p>{source}{build_run('locking ')}{destination}</w:p>") == "locking pin"


def test_deleted_paragraph_mark_joins_two_paragraphs(read_body):
    body = build_paragraph("A hinge ", "<w:rPr><w:del/></w:rPr>") + build_paragraph("and a pin.")

    assert read_body(body) == "A hinge and a pin."


def test_hidden_text_is_omitted(read_body):
    hidden = build_run("Describe the invention here.", "<w:vanish/>")
    visible = build_run("A hinge.", '<w:vanish w:val="0"/>')

    assert read_body(f"<w:p>{hidden}{visible}</w:p>") == "A hinge."


def test_cross_reference_field_shows_its_result(read_body):
    field = f"<w:r><w:instrText>REF _Ref42 \\r</w:instrText></w:r>{build_run('3')}"

    assert read_body(f"<w:p>{build_run('claim ')}{field}</w:p>") == "claim 3"


def test_table_has_one_line_per_row(read_body):
    rows = build_row("Part", "", "Material") + build_row("Shaft", "2", "Titanium")

    assert read_body(f"<w:tbl>{rows}</w:tbl>") == "Part\t\tMaterial\nShaft\t2\tTitanium"


def test_deleted_table_row_is_omitted(read_body):
    rows = build_row("Wood", properties="<w:del/>") + build_row("Steel")

    assert read_body(f"<w:tbl>{rows}</w:tbl>") == "Steel"


def test_text_box_is_read_once(read_body):
    box = f"<w:txbxContent>{build_paragraph('Pivot axis')}</w:txbxContent>"
    content = f"<mc:Choice>{box}</mc:Choice><mc:Fallback>{box}</mc:Fallback>"
    body = f"<w:p><w:r><mc:AlternateContent>{content}</mc:AlternateContent></w:r></w:p>"

    assert read_body(body) == "Pivot axis"


def test_footnote_follows_the_body(read_body):
    body = f'<w:p>{build_run("Tested.")}<w:r><w:footnoteReference w:id="7"/></w:r></w:p>'
    footnotes = f'<w:footnote w:id="7">{build_paragraph("For 5,000 cycles.")}</w:footnote>'

    assert read_body(body, footnotes=footnotes) == "Tested.[1]\n\n[1] For 5,000 cycles."


@pytest.mark.parametrize(
    "properties", ['<w:vertAlign w:val="superscript"/>', '<w:position w:val="8"/>']
)
def test_exponent_stays_distinct_from_its_base(read_body, properties):
    exponent = build_run("-3", properties)

    assert read_body(f"<w:p>{build_run('10')}{exponent}</w:p>") == "10⁻³"


@pytest.mark.parametrize(
    ("font", "code", "expected"),
    [
        ("Symbol", "F06D", "μ"),
        ("Symbol", "F0B3", "≥"),
        ("Symbol", "F0CE", "∈"),
        ("Symbol", "F0E5", "∑"),
        ("Symbol", "0057", "Ω"),
        ("Wingdings", "F06C", "•"),
        ("Wingdings", "F0E8", "→"),
        ("Wingdings", "F0FE", "☑"),
        ("Wingdings 2", "0052", "☑"),
        ("Wingdings 2", "F0A3", "☐"),
    ],
)
def test_inserted_symbol_becomes_unicode(read_body, font, code, expected):
    assert read_body(f'<w:p><w:r><w:sym w:font="{font}" w:char="{code}"/></w:r></w:p>') == expected


def test_letter_typed_in_the_symbol_font_becomes_greek(read_body):
    prefix = build_run("m", '<w:rFonts w:ascii="Symbol"/>')

    assert read_body(f"<w:p>{build_run('25 ')}{prefix}{build_run('m')}</w:p>") == "25 μm"


def test_inserted_symbol_ignores_the_font_of_its_run(read_body):
    content = '<w:rPr><w:rFonts w:ascii="Symbol"/></w:rPr><w:sym w:font="Symbol" w:char="F0B4"/>'

    assert read_body(f"<w:p><w:r>{content}</w:r></w:p>") == "×"


@pytest.mark.parametrize(
    ("field", "expected"),
    [
        ('<w:checkBox><w:default w:val="0"/></w:checkBox>', "☐"),
        ('<w:checkBox><w:default w:val="0"/><w:checked/></w:checkBox>', "☒"),
        (
            '<w:ddList><w:result w:val="1"/>'
            '<w:listEntry w:val="No"/><w:listEntry w:val="Yes"/></w:ddList>',
            "Yes",
        ),
    ],
)
def test_form_field_shows_its_answer(read_body, field, expected):
    body = f"<w:p><w:r><w:fldChar><w:ffData>{field}</w:ffData></w:fldChar></w:r></w:p>"

    assert read_body(body) == expected


def test_drop_cap_joins_its_word(read_body):
    body = build_paragraph("H", '<w:framePr w:dropCap="drop"/>') + build_paragraph("inges wear.")

    assert read_body(body) == "Hinges wear."


@pytest.mark.parametrize(
    ("math", "expected"),
    [
        (build_math("f", num="a+b", den="2c"), "(a+b)/(2c)"),
        (build_math("sSubSup", e="v", sub="0", sup="2"), "v_0^2"),
        (build_math("rad", deg="", e="k/m"), "√(k/m)"),
        (build_math("rad", deg="3", e="V"), "V^(1/3)"),
        (build_math("nary", sub="0", sup="T", e="Fdt"), "∫_0^T Fdt"),
        (build_math("d", e="x-1"), "(x-1)"),
    ],
)
def test_equation_is_written_in_linear_notation(read_body, math, expected):
    assert read_body(f"<w:p><m:oMath>{math}</m:oMath></w:p>") == expected


def test_embedded_object_leaves_a_visible_mark(read_body):
    formula = "<w:r><w:object><o:OLEObject/></w:object></w:r>"

    assert read_body(f"<w:p>{build_run('where ')}{formula}</w:p>") == "where […]"
