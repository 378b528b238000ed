"""Numbers the selected drawings and builds their brief description."""

from collections.abc import Sequence

from wherein.patent.citations import find_figure_numbers
from wherein.patent.draft import Figure
from wherein.patent.languages import Language
from wherein.patent.layout import localize_digits
from wherein.tools.context import Sources

# These state nothing about the content, so they suit drawings that the model could not see.
NEUTRAL_CAPTIONS = {
    Language.EN: "FIG. {} is a drawing of an embodiment.",
    Language.ZH_HANS: "图{}为本发明实施例的附图。",
    Language.ZH_HANT: "圖{}為本發明實施例之圖式。",
    Language.KO: "도 {}의 도면은 본 발명의 일 실시예에 관한 것이다.",
    Language.JA: "【図{}】実施形態に係る図である。",
}
# These offices list all captions under one paragraph number.
SINGLE_PARAGRAPH_LANGUAGES = {Language.KO, Language.JA}


def list_figures(sources: Sources) -> list[Figure]:
    drawings = [attachment for attachment in sources.attachments if attachment.drawing]
    return [
        Figure(number=number, attachment_id=drawing.id)
        for number, drawing in enumerate(drawings, start=1)
    ]


def build_drawing_paragraphs(
    figures: Sequence[Figure], model_captions: list[str], language: Language
) -> list[str]:
    """Give each figure that `model_captions` does not mention a neutral caption."""
    captioned_numbers = set(find_figure_numbers("\n".join(model_captions)).values())
    captions = model_captions + [
        localize_digits(NEUTRAL_CAPTIONS[language].format(figure.number), language)
        for figure in figures
        if figure.number not in captioned_numbers
    ]
    if captions and language in SINGLE_PARAGRAPH_LANGUAGES:
        return ["\n".join(captions)]
    return captions
