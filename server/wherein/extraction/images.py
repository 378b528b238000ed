"""Converts uploaded images to upright files without metadata, and prepares them for OCR."""

from dataclasses import dataclass
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageOps, ImageStat
from pillow_heif import register_heif_opener

from wherein.extraction.failures import ExtractionError, ExtractionFailure, enforce_limit
from wherein.integrations.text_recognizer import RecognizedPage, TextRecognizer
from wherein.patent.languages import Language

register_heif_opener()
# `decode_image` applies the product's own limit, with an error that names it.
Image.MAX_IMAGE_PIXELS = None

PREVIEW_SIZE = (2000, 2000)
JPEG_QUALITY = 90


@dataclass(frozen=True)
class ConvertedImage:
    content: bytes
    media_type: str
    preview: bytes


def decode_image(content: bytes) -> Image.Image:
    try:
        image = Image.open(BytesIO(content), formats=["JPEG", "PNG", "HEIF"])
        megapixels = image.width * image.height / 1_000_000
        enforce_limit(ExtractionFailure.IMAGE_TOO_LARGE, "megapixels", megapixels)
        ImageOps.exif_transpose(image, in_place=True)
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        message = f"image decoding raised {type(error).__name__}"
        raise ExtractionError(ExtractionFailure.FILE_DAMAGED, message) from None
    return image


def remove_transparency(image: Image.Image) -> Image.Image:
    image = image.convert("RGBA")
    darkest_value, _ = ImageStat.Stat(image.convert("L"), image.getchannel("A")).extrema[0]
    # Light strokes exported from a dark canvas would be invisible on white.
    foreground = "black" if darkest_value > 200 else image
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=image)
    return background


def normalize_color_mode(image: Image.Image) -> Image.Image:
    """Return the image as opaque 8-bit grayscale or RGB."""
    if image.mode == "I;16":
        # `convert` alone clips 16-bit values instead of scaling them.
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        return remove_transparency(image)
    return image.convert("L" if image.mode in ("1", "L") else "RGB")


def encode_image(image: Image.Image, image_format: str) -> bytes:
    output = BytesIO()
    image.save(output, image_format, quality=JPEG_QUALITY, compress_level=3)
    return output.getvalue()


def create_preview(image: Image.Image) -> bytes:
    if max(image.size) > max(PREVIEW_SIZE):
        image = image.copy()
        image.thumbnail(PREVIEW_SIZE)
    return encode_image(image, "JPEG")


def convert_image(content: bytes) -> ConvertedImage:
    """PNG stays PNG; JPEG and HEIC become JPEG."""
    image = decode_image(content)
    image_format = "PNG" if image.format == "PNG" else "JPEG"
    image = normalize_color_mode(image)
    # EXIF, XMP and comments can all hold the location of the photo.
    image.info.clear()
    return ConvertedImage(
        content=encode_image(image, image_format),
        media_type=f"image/{image_format.lower()}",
        preview=create_preview(image),
    )


def recognize_image(path: Path, language: Language, recognizer: TextRecognizer) -> RecognizedPage:
    with Image.open(path) as image:
        return recognizer.recognize_page(image.convert("L"), language)
