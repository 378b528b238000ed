"""Finds the lines, columns and figures of a page from projections of its foreground pixels."""

import re
from typing import NamedTuple

from PIL import Image, ImageOps

MIN_FOREGROUND_CONTRAST = 60
SAMPLE_SIZE = (1400, 360)
MAX_LINE_HEIGHT = 150
# With fewer lines, the gap after a full stop can look like a gutter.
MIN_COLUMN_LINE_COUNT = 8
# Profiles are bytes, so a regular expression finds their runs of zero or nonzero values.
NONZERO_RUN = re.compile(rb"[^\x00]+")
GUTTER = re.compile(rb"[\x00\x01]{40,}")


class Box(NamedTuple):
    left: int
    top: int
    right: int
    bottom: int


def create_foreground_mask(page: Image.Image) -> Image.Image:
    return page.point(lambda value: 255 if value < 255 - MIN_FOREGROUND_CONTRAST else 0)


def compute_row_profile(foreground_mask: Image.Image) -> bytes:
    """Return the foreground density of each row, from 0 to 255."""
    return foreground_mask.resize((1, foreground_mask.height), Image.Resampling.BOX).tobytes()


def compute_column_profile(foreground_mask: Image.Image) -> bytes:
    return foreground_mask.resize((foreground_mask.width, 1), Image.Resampling.BOX).tobytes()


def find_densest_range(profile: bytes, length: int) -> tuple[int, int]:
    starts = range(0, max(1, len(profile) - length), 10)
    start = max(starts, key=lambda start: sum(profile[start : start + length]))
    return start, min(start + length, len(profile))


def crop_sample(page: Image.Image) -> Image.Image:
    """Return the few densest lines, on which models can be compared cheaply."""
    width, height = SAMPLE_SIZE
    top, bottom = find_densest_range(compute_row_profile(create_foreground_mask(page)), height)
    band = page.crop((0, top, page.width, bottom))
    left, right = find_densest_range(compute_column_profile(create_foreground_mask(band)), width)
    return ImageOps.expand(band.crop((left, 0, right, band.height)), border=20, fill=255)


def list_line_heights(image: Image.Image) -> list[int]:
    return [
        len(run) for run in NONZERO_RUN.findall(compute_row_profile(create_foreground_mask(image)))
    ]


def has_horizontal_lines(sample: Image.Image) -> bool:
    return 0 < max(list_line_heights(sample), default=0) <= MAX_LINE_HEIGHT


def erase_boxes(page: Image.Image, *boxes: Box) -> Image.Image:
    result = page.copy()
    for box in boxes:
        result.paste(255, box)
    return result


def split_columns(page: Image.Image) -> list[Image.Image]:
    """Return a copy of the page for each of its one or two columns, with the other erased."""
    for gutter in GUTTER.finditer(compute_column_profile(create_foreground_mask(page))):
        center = sum(gutter.span()) // 2
        if not 0.4 * page.width < center < 0.6 * page.width:
            continue
        left = erase_boxes(page, Box(center, 0, page.width, page.height))
        right = erase_boxes(page, Box(0, 0, center, page.height))
        if all(len(list_line_heights(side)) >= MIN_COLUMN_LINE_COUNT for side in (left, right)):
            return [left, right]
    return [page]


def measure_foreground_ratio(page: Image.Image, boxes: list[Box]) -> float:
    """Return the fraction of the foreground pixels that lie inside `boxes`."""
    total_count = create_foreground_mask(page).histogram()[255]
    outside_count = create_foreground_mask(erase_boxes(page, *boxes)).histogram()[255]
    return 1 - outside_count / total_count if total_count else 0
