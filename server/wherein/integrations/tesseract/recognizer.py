import re

from PIL.Image import Image

from wherein.extraction.layout import TextBox, arrange_lines
from wherein.extraction.reflow import measure_width
from wherein.integrations.tesseract.command import (
    Line,
    Segmentation,
    list_installed_models,
    recognize_lines,
)
from wherein.integrations.tesseract.detection import MODELS, detect_page
from wherein.integrations.tesseract.foreground import (
    erase_boxes,
    measure_foreground_ratio,
    split_columns,
)
from wherein.integrations.tesseract.preprocessing import prepare_page
from wherein.integrations.text_recognizer import RecognizedPage
from wherein.patent.languages import Language

# Below this, a "line" is a figure, a stamp or a texture that Tesseract read as text.
MIN_LINE_CONFIDENCE = 45
# A page is text when it has this much prose, in Latin character widths, or almost nothing but text.
MIN_PROSE_WIDTH = 500
MIN_PROSE_LINE_WIDTH = 30
LETTERS = re.compile(r"[^\W\d_]{2,}")
MIN_TEXT_FOREGROUND_RATIO = 0.8

MIN_CAPTION_CONFIDENCE = 65
MIN_LABEL_CONFIDENCE = 80
# Hatching and leader lines are read confidently as "|", "I", "一" or "0".
LABEL_CONTENT = re.compile(r"[A-Za-z]{3}|\d{2}|[^\W\x00-\x7f一二三ー]{2}")


def list_missing_models() -> list[str]:
    return sorted({"osd", *MODELS.values()} - set(list_installed_models()))


def join_models(*languages: Language) -> str:
    return "+".join(MODELS[language] for language in dict.fromkeys(languages))


def choose_models(language: Language, hint: Language) -> str:
    # The Korean model cannot read Latin words, and a mostly English page may be bilingual.
    second_language = {Language.KO: Language.EN, Language.EN: hint}.get(language, language)
    return join_models(language, second_language)


def read_text_lines(page: Image, language: Language, models: str) -> list[Line]:
    if language is Language.EN:
        lines = recognize_lines(page, models, Segmentation.AUTOMATIC)
    else:
        # Automatic segmentation mistakes a grid of CJK characters for vertical text.
        lines = [
            line
            for column in split_columns(page)
            for line in recognize_lines(column, models, Segmentation.SINGLE_BLOCK)
        ]
    return [line for line in lines if line.confidence >= MIN_LINE_CONFIDENCE]


def read_labels(page: Image, language: Language) -> list[Line]:
    models = join_models(language, Language.EN)
    return [
        line
        for line in recognize_lines(page, models, Segmentation.SPARSE)
        if line.confidence >= MIN_LABEL_CONFIDENCE and LABEL_CONTENT.search(line.text)
    ]


def is_prose(line: Line) -> bool:
    return measure_width("".join(LETTERS.findall(line.text))) >= MIN_PROSE_LINE_WIDTH


def is_text_page(page: Image, lines: list[Line]) -> bool:
    # The steps of a flowchart are sentences too, but in capitals.
    texts = [line.text for line in lines if is_prose(line) and not line.text.isupper()]
    if sum(map(measure_width, texts)) >= MIN_PROSE_WIDTH:
        return True
    boxes = [line.box for line in lines if LABEL_CONTENT.search(line.text)]
    return measure_foreground_ratio(page, boxes) >= MIN_TEXT_FOREGROUND_RATIO


def read_drawing(page: Image, language: Language, text_lines: list[Line]) -> list[Line]:
    """Return the prose among `text_lines` and the labels on the rest of the page, top first."""
    prose = [
        line for line in text_lines if is_prose(line) and line.confidence >= MIN_CAPTION_CONFIDENCE
    ]
    labels = read_labels(erase_boxes(page, *(line.box for line in prose)), language)
    return sorted(prose + labels, key=lambda line: line.box.top)


class TesseractRecognizer:
    def recognize_page(self, image: Image, language: Language) -> RecognizedPage:
        page = prepare_page(image)
        detection = detect_page(page, language)
        page = page.rotate(detection.rotation, expand=True)
        models = choose_models(detection.language, language)
        lines = read_text_lines(page, detection.language, models)
        if is_text_page(page, lines):
            texts = arrange_lines([TextBox(line.text, *line.box) for line in lines])
            return RecognizedPage("\n".join(texts), is_drawing=False)
        labels = read_drawing(page, detection.language, lines)
        return RecognizedPage("\n".join(label.text for label in labels), is_drawing=True)
