import pytest

from tests.support.drafting import write_draft
from tests.support.exports import export_text, export_word, get_word_text, render_content
from wherein.patent.claims.parser import parse_claims
from wherein.patent.languages import Language
from wherein.patent.translation import Segment, Translation

HEADINGS = {
    Language.EN: "TITLE OF THE INVENTION|TECHNICAL FIELD|BACKGROUND OF THE INVENTION|"
    "BRIEF SUMMARY OF THE INVENTION|DETAILED DESCRIPTION OF THE INVENTION|CLAIMS|ABSTRACT",
    Language.ZH_HANS: "说明书|技术领域|背景技术|发明内容|具体实施方式|权利要求书|说明书摘要",
    Language.ZH_HANT: "【發明說明書】|【發明名稱】X|【技術領域】|【先前技術】|【發明內容】|"
    "【實施方式】|【符號說明】|【發明申請專利範圍】|【發明摘要】",
    Language.KO: "【발명의 설명】|【발명의 명칭】|【기술분야】|【발명의 배경이 되는 기술】|"
    "【발명의 내용】|【해결하려는 과제】|【과제의 해결 수단】|【발명의 효과】|"
    "【발명을 실시하기 위한 구체적인 내용】|【부호의 설명】|【청구범위】|【요약서】|【요약】",
    Language.JA: "【書類名】明細書|【発明の名称】X|【技術分野】|【背景技術】|【発明の概要】|"
    "【発明が解決しようとする課題】|【課題を解決するための手段】|【発明の効果】|"
    "【発明を実施するための形態】|【符号の説明】|"
    "【書類名】特許請求の範囲|【書類名】要約書|【要約】",
}


def build_translation(claim_text):
    segments = [
        Segment(id="1", kind="heading", text="【技術分野】", source_text="FIELD"),
        Segment(id="2", kind="paragraph", number=12, text="本文。", source_text="Text."),
        Segment(id="3", kind="claim", number=1, text=claim_text, source_text="An arm."),
    ]
    return Translation(source_language="en", language="ja", segments=segments, glossary=[])


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("part", ["all", "claims"])
@pytest.mark.parametrize(
    "read_export",
    [export_text, lambda draft, part: get_word_text(export_word(draft, part))],
    ids=["txt", "docx"],
)
async def test_export_parses_back_to_the_same_claims(language, part, read_export):
    draft = await write_draft(language=language, claim_count=30)

    claims = parse_claims(read_export(draft, part), language)

    expected = [(number, claim.text) for number, claim in enumerate(draft.claims, start=1)]
    assert [(claim.number, claim.text) for claim in claims] == expected


@pytest.mark.parametrize("language", Language)
async def test_word_file_has_the_headings_of_the_office_in_order(language):
    draft = await write_draft(language=language)
    draft.title.text = "X"

    paragraphs = export_word(draft).paragraphs

    headings = [item.text for item in paragraphs if item.style.name.startswith("Heading")]
    assert headings == HEADINGS[language].split("|")


@pytest.mark.parametrize(
    ("language", "size", "margins"),
    [
        (Language.EN, [216, 279], [20, 20, 20, 25]),
        (Language.ZH_HANS, [210, 297], [25, 15, 15, 25]),
        (Language.ZH_HANT, [210, 297], [20, 20, 20, 20]),
        (Language.KO, [210, 297], [40, 20, 20, 25]),
        (Language.JA, [210, 297], [20, 20, 20, 20]),
    ],
)
async def test_description_claims_and_abstract_have_the_page_of_the_office(language, size, margins):
    sections = export_word(await write_draft(language=language)).sections

    names = "page_width page_height top_margin right_margin bottom_margin left_margin"
    pages = [[round(getattr(section, name).mm) for name in names.split()] for section in sections]
    assert pages == [size + margins] * 3


@pytest.mark.parametrize(
    ("language", "font"),
    [
        (Language.ZH_HANS, "SimSun"),
        (Language.ZH_HANT, "PMingLiU"),
        (Language.KO, "Batang"),
        (Language.JA, "MS Mincho"),
    ],
)
async def test_word_file_uses_the_east_asian_font_of_its_language(language, font):
    styles = export_word(await write_draft(language=language)).styles

    assert styles["Normal"].element.xpath(".//w:rFonts/@w:eastAsia") == [font]
    assert styles["Heading 2"].element.xpath(".//w:rFonts") == []


async def test_word_file_has_page_numbers():
    footer = export_word(await write_draft()).sections[-1].footer

    assert footer.part.element.xpath(".//w:fldSimple/@w:instr") == ["PAGE"]


@pytest.mark.parametrize(
    ("language", "opening"),
    [
        (Language.EN, "[0002] A multirotor"),
        (Language.ZH_HANT, "【0002】 多旋翼"),
        (Language.JA, "【０００２】\nマルチロータ"),
    ],
)
async def test_paragraph_numbers_continue_across_sections(language, opening):
    assert opening in export_text(await write_draft(language=language))


async def test_numeral_list_omits_a_part_that_the_user_renumbered():
    draft = await write_draft(language=Language.KO)
    for paragraph in draft.paragraphs:
        paragraph.text = paragraph.text.replace("붐(104)", "붐(1040)")

    text = export_text(draft)

    assert "100: 접이식 암\n102: 기단부\n106: 모터\n" in text


@pytest.mark.parametrize(
    ("title", "filename"),
    [
        ('../Arm/boom: "v2" 🚁\x07\r\n\u202elock', "Arm boom v2 lock - Patent draft.docx"),
        ("🚁 / 🚁", "Patent draft.docx"),
        ("臂" * 500, f"{'臂' * 50} - Patent draft.docx"),
    ],
    ids=["unsafe characters", "no letters", "overlong"],
)
async def test_any_title_gives_a_safe_filename(title, filename):
    draft = await write_draft()
    draft.title.text = title

    assert render_content(draft, "docx").filename == filename


async def test_word_file_drops_control_characters_and_keeps_other_text():
    draft = await write_draft()
    draft.title.text = "Arm/boom <b> & 🚁\x07\uffff\x0block"

    assert export_word(draft).paragraphs[1].text == "Arm/boom <b> & 🚁\nlock"


def test_translation_exports_its_target_text_with_labels():
    translation = build_translation("基部と、\nを備えるアーム。")

    lines = [
        "【技術分野】",
        "【００１２】",
        "本文。",
        "【請求項１】",
        "基部と、",
        "を備えるアーム。",
    ]
    assert export_text(translation).split()[1:] == lines
    assert get_word_text(export_word(translation)).split() == lines


def test_untranslated_segment_is_marked():
    assert export_text(build_translation("")).endswith("【請求項１】\n（未翻訳） An arm.\n")
