"""Makes a photographed page resemble the evenly lit, straight scan that Tesseract needs."""

import math
from itertools import pairwise

from PIL import Image, ImageChops, ImageDraw, ImageFilter, ImageMath, ImageOps, ImageStat

from wherein.integrations.tesseract.foreground import (
    MIN_FOREGROUND_CONTRAST,
    compute_column_profile,
    compute_row_profile,
    create_foreground_mask,
)

# About an A4 page at 150 and at 300 dpi.
MIN_PIXEL_COUNT = 2_000_000
MAX_PIXEL_COUNT = 10_000_000
MAX_ENLARGEMENT = 1.5
TESSERACT_MAX_SIDE = 30_000
# Shrinking by this factor blends the text into the background around it.
BACKGROUND_REDUCTION = 16
MIN_EDGE_CONTRAST = 25
MIN_INTERIOR_RATIO = 0.35
MAX_BORDER_BRIGHTNESS = 0.7
SKEW_ANGLES = [step / 2 for step in range(-24, 25)]
MIN_DESKEW_GAIN = 1.3


def scale_page(page: Image.Image) -> Image.Image:
    pixel_count = page.width * page.height
    target_count = min(max(pixel_count, MIN_PIXEL_COUNT), MAX_PIXEL_COUNT)
    factor = math.sqrt(target_count / pixel_count)
    factor = min(factor, MAX_ENLARGEMENT, TESSERACT_MAX_SIDE / max(page.size))
    return page.resize((math.ceil(page.width * factor), math.ceil(page.height * factor)))


def has_light_text(page: Image.Image) -> bool:
    background = page.reduce(BACKGROUND_REDUCTION).filter(ImageFilter.MedianFilter(5))
    background = background.resize(page.size, Image.Resampling.BILINEAR)
    lighter_count = sum(ImageChops.subtract(page, background).histogram()[MIN_FOREGROUND_CONTRAST:])
    darker_count = sum(ImageChops.subtract(background, page).histogram()[MIN_FOREGROUND_CONTRAST:])
    return lighter_count > 2 * darker_count


def estimate_background(page: Image.Image) -> Image.Image:
    """Return a downscaled copy of the page without its foreground."""
    background = page.reduce(BACKGROUND_REDUCTION)
    return background.filter(ImageFilter.MaxFilter(7)).filter(ImageFilter.MinFilter(7))


def find_border_mask(background: Image.Image) -> Image.Image | None:
    """Return the darker area around a photographed page. Its texture would be read as text."""
    contrast = ImageChops.subtract(background, background.filter(ImageFilter.MinFilter(5)))
    regions = contrast.point(lambda value: 255 if value >= MIN_EDGE_CONTRAST else 0)
    ImageDraw.floodfill(regions, (background.width // 2, background.height // 2), 128)
    # Filling again from outside makes the figures that the page encloses part of it.
    regions = ImageOps.expand(regions.point(lambda value: 128 if value == 128 else 0), border=1)
    ImageDraw.floodfill(regions, (0, 0), 255)
    border_mask = ImageOps.crop(regions, border=1).point(lambda value: 255 if value == 255 else 0)
    border = ImageStat.Stat(background, border_mask)
    interior = ImageStat.Stat(background, ImageOps.invert(border_mask))
    interior_ratio = interior.count[0] / (background.width * background.height)
    if not MIN_INTERIOR_RATIO <= interior_ratio < 1:
        return None
    return border_mask if border.mean[0] < MAX_BORDER_BRIGHTNESS * interior.mean[0] else None


def remove_shadows(page: Image.Image, background: Image.Image) -> Image.Image:
    """Divide each pixel by the brightness of the background around it."""
    quotient: Image.Image = ImageMath.lambda_eval(
        # The offset keeps noise in dark areas from being amplified.
        lambda images: (images["page"] + 32) * 255 / (images["background"] + 32),
        page=page,
        background=background.resize(page.size, Image.Resampling.BILINEAR),
    )
    return quotient.convert("L")


def remove_skew(page: Image.Image) -> Image.Image:
    """Rotate to the angle at which lines of text, upright or sideways, have the sharpest edges."""
    foreground_mask = create_foreground_mask(page).reduce(4)

    def measure_sharpness(angle: float) -> int:
        rotated = foreground_mask.rotate(angle)
        profiles = (compute_row_profile(rotated), compute_column_profile(rotated))
        return max(sum((a - b) ** 2 for a, b in pairwise(profile)) for profile in profiles)

    angle = max(SKEW_ANGLES, key=measure_sharpness)
    if measure_sharpness(angle) <= MIN_DESKEW_GAIN * measure_sharpness(0):
        return page
    return page.rotate(angle, Image.Resampling.BICUBIC, expand=True, fillcolor=255)


def prepare_page(image: Image.Image) -> Image.Image:
    page = scale_page(image)
    if has_light_text(page):
        page = ImageOps.invert(page)
    background = estimate_background(page)
    page = remove_shadows(page, background)
    if border_mask := find_border_mask(background):
        page.paste(255, mask=border_mask.resize(page.size, Image.Resampling.NEAREST))
    return remove_skew(page)
