from dataclasses import dataclass
from typing import Protocol

from PIL.Image import Image

from wherein.patent.languages import Language


@dataclass(frozen=True)
class RecognizedPage:
    text: str
    # True for a drawing or a photo of an object, whose `text` holds only its legible labels.
    is_drawing: bool


class TextRecognizer(Protocol):
    """An implementation is pickled and called in a worker process, where it may block."""

    def recognize_page(self, image: Image, language: Language) -> RecognizedPage:
        """`image` is grayscale, at any rotation. `language` is a hint and may be wrong."""
