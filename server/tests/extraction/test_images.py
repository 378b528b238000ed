from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.attachments import draw_hinge, encode_image
from wherein.extraction.images import convert_image

BACKGROUND_POINT, STROKE_POINT = (10, 10), (150, 163)


def open_converted(content):
    return Image.open(BytesIO(convert_image(content).content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
def test_location_metadata_is_removed(image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "LOCATION"}
    content = encode_image(draw_hinge(), image_format, exif=exif.tobytes(), xmp=b"LOCATION")
    assert b"LOCATION" in content

    assert b"LOCATION" not in convert_image(content).content


def test_exif_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert open_converted(encode_image(draw_hinge(), "JPEG", exif=exif)).size == (400, 600)


@pytest.mark.parametrize(
    ("image", "image_format"),
    [
        pytest.param(draw_hinge("RGBA", (0, 0, 0, 0)), "PNG", id="transparent"),
        pytest.param(draw_hinge("RGBA", (0, 0, 0, 0), "white"), "PNG", id="white on transparent"),
        pytest.param(draw_hinge("RGBA", (0, 0, 0, 0)).convert("P"), "PNG", id="palette"),
        pytest.param(draw_hinge("I", 65535, 2000).convert("I;16"), "PNG", id="16-bit"),
        pytest.param(draw_hinge("1"), "PNG", id="1-bit"),
        pytest.param(draw_hinge().convert("CMYK"), "JPEG", id="CMYK"),
    ],
)
def test_drawing_becomes_dark_on_white(image, image_format):
    converted = open_converted(encode_image(image, image_format)).convert("L")

    assert converted.getpixel(BACKGROUND_POINT) > 245
    assert converted.getpixel(STROKE_POINT) < 30


def test_preview_is_downscaled_in_proportion():
    preview = convert_image(encode_image(Image.new("L", (4000, 1000)))).preview

    assert Image.open(BytesIO(preview)).size == (2000, 500)
