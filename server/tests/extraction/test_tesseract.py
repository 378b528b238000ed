"""Runs the real Tesseract program. The CJK cases also need the Noto Sans CJK font."""

import pytest
from PIL import Image, ImageChops, ImageDraw, ImageFont, ImageOps

from tests.support.attachments import draw_hinge
from tests.support.files import draw_text_page
from wherein.integrations.tesseract import detection
from wherein.integrations.tesseract.foreground import split_columns
from wherein.integrations.tesseract.recognizer import TesseractRecognizer, list_missing_models
from wherein.integrations.text_recognizer import RecognizedPage
from wherein.patent.languages import Language

pytestmark = pytest.mark.skipif(bool(list_missing_models()), reason="Tesseract is not installed")

TEXT = (
    "The sleeve slides over the hinge and locks the outer tube.\n"
    "The user pulls the sleeve back to fold the tube for transport.\n"
    "The tapered bore takes up wear after many folding cycles."
)


def recognize_page(image, language=Language.EN):
    return TesseractRecognizer().recognize_page(image, language)


@pytest.fixture
def cjk_font():
    try:
        return ImageFont.truetype("NotoSansCJK-Regular.ttc", 32)
    except OSError:
        pytest.skip("Noto Sans CJK is not installed")


@pytest.mark.parametrize("rotation", [0, 90, 180, 270, 7])
def test_page_is_read_at_any_rotation(rotation):
    image = draw_text_page(TEXT).rotate(rotation, Image.Resampling.BICUBIC, True, fillcolor=255)

    assert recognize_page(image) == RecognizedPage(TEXT, is_drawing=False)


def test_page_in_a_shadow_is_read():
    page = draw_text_page(TEXT)
    shadow = Image.linear_gradient("L").rotate(90).resize(page.size).point(lambda v: 80 + v * 0.6)

    assert recognize_page(ImageChops.multiply(page, shadow)).text == TEXT


def test_light_text_on_a_dark_background_is_read():
    assert recognize_page(ImageOps.invert(draw_text_page(TEXT))).text == TEXT


def test_english_page_is_read_despite_a_korean_hint():
    assert recognize_page(draw_text_page(TEXT), Language.KO).text == TEXT


@pytest.mark.parametrize(
    "line",
    [
        "这种结构的优点在于不需要工具就能够自动锁定",
        "這種結構的優點在於不需要工具就能夠自動鎖定",
        "이 구조는 공구 없이 자동으로 고정되는 장점이 있다",
        "この構造には工具なしで固定できるという利点がある",
    ],
)
def test_cjk_page_is_read_despite_an_english_hint(cjk_font, line):
    assert line in recognize_page(draw_text_page(f"{line}\n" * 5, cjk_font)).text


def test_drawing_yields_only_its_labels():
    image = draw_hinge("L")
    ImageDraw.Draw(image).text((230, 320), "Figure 12", font=ImageFont.load_default(32))

    assert recognize_page(image) == RecognizedPage("Figure 12", is_drawing=True)


def test_textured_picture_yields_no_text():
    image = Image.effect_mandelbrot((600, 400), (-0.76, 0.08, -0.73, 0.10), 255)

    assert recognize_page(image) == RecognizedPage("", is_drawing=True)


@pytest.mark.parametrize("size", [(1, 1), (40_000, 2)])
def test_degenerate_image_yields_no_text(size):
    assert recognize_page(Image.new("L", size, "white")).text == ""


@pytest.mark.parametrize(("line_count", "expected"), [(10, 2), (2, 1)])
def test_gap_is_a_gutter_only_between_many_lines(line_count, expected):
    line = "The sleeve slides over the hinge        and locks the outer tube.\n"

    assert len(split_columns(draw_text_page(line * line_count))) == expected


def test_upright_page_in_the_hinted_language_skips_orientation_detection(monkeypatch):
    monkeypatch.delattr(detection, "detect_orientation")

    assert recognize_page(draw_text_page(TEXT)).text == TEXT


def test_traditional_chinese_page_is_read_despite_a_simplified_hint(cjk_font):
    line = "這種結構的優點在於不需要工具就能夠自動鎖定"

    assert line in recognize_page(draw_text_page(f"{line}\n" * 5, cjk_font), Language.ZH_HANS).text


def test_flowchart_with_long_steps_is_a_drawing():
    image = Image.new("L", (1100, 1500), "white")
    canvas, font = ImageDraw.Draw(image), ImageFont.load_default(30)
    for top in range(30, 1400, 120):
        canvas.rectangle((30, top, 1070, top + 90), outline="black", width=3)
        canvas.text((60, top + 28), "SLIDE THE SLEEVE OVER THE HINGE TO LOCK THE ARM", font=font)

    assert recognize_page(image).is_drawing
