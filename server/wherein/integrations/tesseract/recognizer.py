from PIL.Image import Image

from wherein.integrations.tesseract.command import (
    Segmentation,
    list_installed_models,
    recognize_lines,
)
from wherein.integrations.text_recognizer import RecognizedPage
from wherein.patent.languages import Language

MODELS = {
    Language.EN: "eng",
    Language.ZH_HANS: "chi_sim",
    Language.ZH_HANT: "chi_tra",
    Language.KO: "kor",
    Language.JA: "jpn",
}


def list_missing_models() -> list[str]:
    return sorted({"osd", *MODELS.values()} - set(list_installed_models()))


class TesseractRecognizer:
    def recognize_page(self, image: Image, language: Language) -> RecognizedPage:
        lines = recognize_lines(image, MODELS[language], Segmentation.AUTOMATIC)
        text = "\n".join(line.text for line in lines if line.confidence > 70)
        return RecognizedPage(text, is_drawing=len(text) < 200)
