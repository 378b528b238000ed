"""Runs the Tesseract program and parses its output."""

import os
import subprocess
from dataclasses import dataclass
from enum import IntEnum
from io import BytesIO
from itertools import groupby

from PIL.Image import Image

PROGRAM_NAME = "tesseract"
TSV_COLUMN_COUNT = 12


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
class Word:
    text: str
    confidence: float
    left: int
    top: int
    right: int
    bottom: int


@dataclass(frozen=True)
class Line:
    text: str
    paragraph_id: tuple[str, str]
    words: list[Word]

    @property
    def width(self) -> int:
        return max(word.right for word in self.words) - min(word.left for word in self.words)

    @property
    def confidence(self) -> float:
        total = sum(word.confidence * len(word.text) for word in self.words)
        return total / sum(len(word.text) for word in self.words)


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


def parse_word(row: dict[str, str]) -> Word:
    left, top = int(row["left"]), int(row["top"])
    right, bottom = left + int(row["width"]), top + int(row["height"])
    return Word(row["text"].strip(), float(row["conf"]), left, top, right, bottom)


def parse_lines(output: str) -> list[Line]:
    """Combine the two renderings in `output`: TSV has the confidences, text the CJK spacing."""
    records = [line.split("\t") for line in output.split("\n") if line.strip()]
    texts = [" ".join(record[0].split()) for record in records if len(record) == 1]
    header, *values = [record for record in records if len(record) == TSV_COLUMN_COUNT]
    rows = [dict(zip(header, record, strict=True)) for record in values if record[-1].strip()]
    groups = groupby(rows, key=lambda row: ((row["block_num"], row["par_num"]), row["line_num"]))
    return [
        Line(text, paragraph_id, [parse_word(row) for row in line_rows])
        for text, ((paragraph_id, _), line_rows) in zip(texts, groups, strict=True)
    ]


def recognize_lines(image: Image, models: str, segmentation: Segmentation) -> list[Line]:
    options = ["-l", models, "--psm", str(segmentation)]
    variables = ["-c", "preserve_interword_spaces=1", "-c", "tessedit_do_invert=0"]
    return parse_lines(run_tesseract(image, *options, *variables, "txt", "tsv"))
