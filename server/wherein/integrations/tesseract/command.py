"""Runs the Tesseract program and parses its output."""

import os
import subprocess
from dataclasses import dataclass
from enum import IntEnum
from io import BytesIO
from itertools import groupby
from operator import itemgetter
from statistics import fmean

from PIL.Image import Image

from wherein.integrations.tesseract.foreground import Box

PROGRAM_NAME = "tesseract"
TSV_COLUMN_COUNT = 12
LINE_ID_COLUMNS = ("block_num", "par_num", "line_num")
RECOGNITION_VARIABLES = (
    # The default puts a space between all CJK characters.
    "preserve_interword_spaces=1",
    # Light text is inverted beforehand, which saves a second pass over low-confidence lines.
    "tessedit_do_invert=0",
    # The noise filters classify the dots of Han characters as noise and drop whole lines.
    "textord_noise_rejrows=0",
    "textord_noise_rejwords=0",
)


class Segmentation(IntEnum):
    """Values of the --psm option."""

    ORIENTATION_ONLY = 0
    AUTOMATIC = 3
    SINGLE_BLOCK = 6
    SPARSE = 11


@dataclass(frozen=True)
class Orientation:
    # Counterclockwise degrees that turn the page upright.
    rotation: int
    script: str
    confidence: float


@dataclass(frozen=True)
class Line:
    text: str
    # From 0 to 100.
    confidence: float
    box: Box


def run_tesseract(image: Image, *arguments: str) -> str:
    # Pipes keep the page and its text out of temporary files.
    content = BytesIO()
    image.save(content, "PPM")
    return subprocess.run(
        [PROGRAM_NAME, "stdin", "stdout", "--dpi", "300", *arguments],
        input=content.getvalue(),
        capture_output=True,
        check=True,
        env=os.environ | {"OMP_THREAD_LIMIT": "1"},
    ).stdout.decode()


def list_installed_models() -> list[str]:
    try:
        output = subprocess.check_output([PROGRAM_NAME, "--list-langs"], text=True)
    except FileNotFoundError:
        return []
    return output.splitlines()[1:]


def detect_orientation(image: Image) -> Orientation | None:
    """Return None for an image with almost no character-like shapes."""
    try:
        output = run_tesseract(
            image, "--psm", str(Segmentation.ORIENTATION_ONLY), "-c", "min_characters_to_try=20"
        )
    except subprocess.CalledProcessError as error:
        if b"Too few characters" in error.stderr:
            return None
        raise
    fields = dict(line.split(": ", 1) for line in output.splitlines())
    return Orientation(
        rotation=int(fields["Orientation in degrees"]),
        script=fields["Script"],
        confidence=float(fields["Orientation confidence"]),
    )


def build_line(text: str, rows: list[dict[str, str]]) -> Line:
    """`rows` are the line's own TSV row, then one for each of its words."""
    left, top, width, height = map(int, itemgetter("left", "top", "width", "height")(rows[0]))
    confidence = fmean(
        [float(row["conf"]) for row in rows], weights=[len(row["text"].strip()) for row in rows]
    )
    return Line(text, confidence, Box(left, top, left + width, top + height))


def parse_lines(output: str) -> list[Line]:
    """Combine the two renderings in `output`: TSV has the confidences, text the CJK spacing."""
    records = [line.split("\t") for line in output.split("\n") if line.strip()]
    texts = [" ".join(record[0].split()) for record in records if len(record) == 1]
    header, *values = [record for record in records if len(record) == TSV_COLUMN_COUNT]
    rows = [dict(zip(header, record, strict=True)) for record in values]
    groups = [list(group) for _, group in groupby(rows, itemgetter(*LINE_ID_COLUMNS))]
    groups = [group for group in groups if any(row["text"].strip() for row in group)]
    return [build_line(text, group) for text, group in zip(texts, groups, strict=True)]


def recognize_lines(image: Image, models: str, segmentation: Segmentation) -> list[Line]:
    options = ["-l", models, "--psm", str(segmentation)]
    for variable in RECOGNITION_VARIABLES:
        options += ["-c", variable]
    return parse_lines(run_tesseract(image, *options, "txt", "tsv"))
