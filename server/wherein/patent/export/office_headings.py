"""The headings that a filed application has besides those of the draft's sections."""

from dataclasses import dataclass

from wherein.patent.languages import Language


@dataclass(frozen=True, kw_only=True)
class OfficeHeadings:
    """An empty string means that the office has no such heading."""

    description: str = ""
    title: str = ""
    # Groups the problem, the solution and the effects.
    summary: str = ""
    numerals: str = ""
    numeral_entry: str = ""
    claims: str
    claims_opening: str = ""
    abstract: str
    abstract_text: str = ""
    selected_figure: str = ""
    drawings: str
    figure_label: str
    # Whether the title and the selected figure share a line with their headings.
    has_inline_fields: bool = False


OFFICE_HEADINGS = {
    Language.EN: OfficeHeadings(
        title="TITLE OF THE INVENTION",
        claims="CLAIMS",
        claims_opening="What is claimed is:",
        abstract="ABSTRACT",
        drawings="DRAWINGS",
        figure_label="FIG. {}",
    ),
    Language.ZH_HANS: OfficeHeadings(
        description="说明书",
        claims="权利要求书",
        abstract="说明书摘要",
        drawings="说明书附图",
        figure_label="图{}",
    ),
    Language.ZH_HANT: OfficeHeadings(
        description="【發明說明書】",
        title="【發明名稱】",
        numerals="【符號說明】",
        numeral_entry="{numeral}：{name}",
        claims="【發明申請專利範圍】",
        abstract="【發明摘要】",
        selected_figure="【指定代表圖】",
        drawings="【發明圖式】",
        figure_label="【圖{}】",
        has_inline_fields=True,
    ),
    Language.KO: OfficeHeadings(
        description="【발명의 설명】",
        title="【발명의 명칭】",
        summary="【발명의 내용】",
        numerals="【부호의 설명】",
        numeral_entry="{numeral}: {name}",
        claims="【청구범위】",
        abstract="【요약서】",
        abstract_text="【요약】",
        selected_figure="【대표도】",
        drawings="【도면】",
        figure_label="【도 {}】",
    ),
    Language.JA: OfficeHeadings(
        description="【書類名】明細書",
        title="【発明の名称】",
        summary="【発明の概要】",
        numerals="【符号の説明】",
        numeral_entry="{numeral}\u3000{name}",
        claims="【書類名】特許請求の範囲",
        abstract="【書類名】要約書",
        abstract_text="【要約】",
        selected_figure="【選択図】",
        drawings="【書類名】図面",
        figure_label="【図{}】",
        has_inline_fields=True,
    ),
}
