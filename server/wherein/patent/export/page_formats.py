"""Each office's paper, margins and type, keyed by the document's language."""

from dataclasses import dataclass, replace

from wherein.patent.languages import Language

A4_SIZE_MM = (210.0, 297.0)
LETTER_SIZE_MM = (215.9, 279.4)


@dataclass(frozen=True, kw_only=True)
class PageFormat:
    size_mm: tuple[float, float] = A4_SIZE_MM
    # Top, right, bottom and left.
    margins_mm: tuple[int, int, int, int]
    locale: str
    latin_font: str = "Times New Roman"
    east_asian_font: str
    font_size_pt: float = 12
    line_height_pt: float
    paragraph_gap_pt: float = 6
    heading_gap_pt: float = 14
    indent_em: int = 2
    label_separator: str = " "
    has_bold_headings: bool = True
    has_centered_document_headings: bool = False
    has_labels_on_own_line: bool = False
    # Whether the description, the claims and the abstract are separately paginated documents.
    restarts_page_numbers: bool = False


PAGE_FORMATS = {
    Language.EN: PageFormat(
        size_mm=LETTER_SIZE_MM,
        margins_mm=(20, 20, 20, 25),
        locale="en-US",
        east_asian_font="SimSun",
        line_height_pt=21,
        indent_em=3,
        label_separator="\t",
        has_bold_headings=False,
        has_centered_document_headings=True,
    ),
    Language.ZH_HANS: PageFormat(
        margins_mm=(25, 15, 15, 25),
        locale="zh-CN",
        east_asian_font="SimSun",
        # Leaves the required 2.5 to 3.5 mm between lines.
        line_height_pt=20.5,
        paragraph_gap_pt=0,
        has_centered_document_headings=True,
        restarts_page_numbers=True,
    ),
    Language.ZH_HANT: PageFormat(
        margins_mm=(20, 20, 20, 20),
        locale="zh-TW",
        east_asian_font="PMingLiU",
        font_size_pt=14,
        line_height_pt=25,
        has_centered_document_headings=True,
        restarts_page_numbers=True,
    ),
    Language.KO: PageFormat(
        margins_mm=(40, 20, 20, 25),
        locale="ko-KR",
        east_asian_font="Batang",
        line_height_pt=22,
        has_labels_on_own_line=True,
    ),
    # At most 40 characters a line and 50 lines a page.
    Language.JA: PageFormat(
        margins_mm=(20, 20, 20, 20),
        locale="ja-JP",
        east_asian_font="MS Mincho",
        line_height_pt=18,
        paragraph_gap_pt=0,
        heading_gap_pt=6,
        indent_em=1,
        has_bold_headings=False,
        has_labels_on_own_line=True,
        restarts_page_numbers=True,
    ),
}


def build_memo_format(language: Language) -> PageFormat:
    """Return the format of a note or a report, which no office prescribes."""
    return replace(
        PAGE_FORMATS[language],
        margins_mm=(25, 25, 25, 25),
        font_size_pt=11,
        line_height_pt=17,
        paragraph_gap_pt=6,
        heading_gap_pt=14,
        has_bold_headings=True,
        has_centered_document_headings=True,
        has_labels_on_own_line=False,
    )
