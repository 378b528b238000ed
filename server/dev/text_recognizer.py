from PIL.Image import Image

from wherein.integrations.text_recognizer import RecognizedPage
from wherein.patent.languages import Language

FIXED_TEXT = "Sample text. Install Tesseract to read images and scanned pages."


class FixedTextRecognizer:
    def recognize_page(self, image: Image, language: Language) -> RecognizedPage:
        return RecognizedPage(FIXED_TEXT, is_drawing=False)
