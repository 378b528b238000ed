"""Finds the rotation and the language of a page."""

from dataclasses import dataclass
from statistics import fmean

from PIL.Image import Image

from wherein.extraction.reflow import WIDE_CHARACTER, measure_width
from wherein.integrations.tesseract.command import (
    Line,
    Orientation,
    Segmentation,
    detect_orientation,
    recognize_lines,
)
from wherein.integrations.tesseract.foreground import crop_sample, has_horizontal_lines
from wherein.patent.languages import Language

MODELS = {
    Language.EN: "eng",
    Language.ZH_HANS: "chi_sim",
    Language.ZH_HANT: "chi_tra",
    Language.KO: "kor",
    Language.JA: "jpn",
}
# Any other script is read as English: Tesseract often reports Latin text as Cyrillic.
SCRIPT_LANGUAGES = {
    "Han": [Language.ZH_HANS, Language.ZH_HANT, Language.JA],
    "Japanese": [Language.JA, Language.ZH_HANS, Language.ZH_HANT],
    "Hiragana": [Language.JA],
    "Katakana": [Language.JA],
    "Hangul": [Language.KO],
    "Korean": [Language.KO],
}
CHINESE_LANGUAGES = [Language.ZH_HANS, Language.ZH_HANT]
MIN_ORIENTATION_CONFIDENCE = 2
MIN_SAMPLE_CONFIDENCE = 60
# Text in another script, or rotated, scores under 70.
MIN_HINT_CONFIDENCE = 80
MIN_HINT_SAMPLE_WIDTH = 60
# Confidence points that decide a close comparison for the language that the user chose.
HINT_BONUS = 3


@dataclass(frozen=True)
class Detection:
    rotation: int
    language: Language


class PageSampler:
    """Reads a few lines of a page, at most once for each rotation and language."""

    def __init__(self, page: Image) -> None:
        self.page = page
        self.lines: dict[Detection, list[Line]] = {}

    def read_sample(self, candidate: Detection) -> list[Line]:
        if candidate not in self.lines:
            sample = self.create_sample(candidate.rotation)
            model = MODELS[candidate.language]
            self.lines[candidate] = recognize_lines(sample, model, Segmentation.SINGLE_BLOCK)
        return self.lines[candidate]

    def create_sample(self, rotation: int) -> Image:
        return crop_sample(self.page.rotate(rotation, expand=True))

    def measure_confidence(self, candidate: Detection) -> float:
        lines = self.read_sample(candidate)
        weights = [len(line.text) for line in lines]
        return fmean([line.confidence for line in lines], weights) if lines else 0


def score_candidate(sampler: PageSampler, candidate: Detection, hint: Language) -> float:
    return sampler.measure_confidence(candidate) + (HINT_BONUS if candidate.language is hint else 0)


def select_best_candidate(
    sampler: PageSampler, candidates: list[Detection], hint: Language
) -> Detection:
    if len(candidates) == 1:
        return candidates[0]
    return max(candidates, key=lambda candidate: score_candidate(sampler, candidate, hint))


def is_upright_in_language(sampler: PageSampler, language: Language) -> bool:
    candidate = Detection(0, language)
    text = "".join(line.text for line in sampler.read_sample(candidate))
    # The Chinese and Japanese models also read English confidently.
    is_latin = len(WIDE_CHARACTER.findall(text)) < len(text) / 3
    return (
        is_latin == (language is Language.EN)
        and measure_width(text) >= MIN_HINT_SAMPLE_WIDTH
        and sampler.measure_confidence(candidate) >= MIN_HINT_CONFIDENCE
    )


def detect_from_script(sampler: PageSampler, orientation: Orientation, hint: Language) -> Detection:
    languages = SCRIPT_LANGUAGES.get(orientation.script, [Language.EN])
    # Every model reads the Latin words on its page, so an English hint adds no candidate.
    if hint not in (Language.EN, *languages):
        languages = [*languages, hint]
    candidates = [Detection(orientation.rotation, language) for language in languages]
    return select_best_candidate(sampler, candidates, hint)


def search_candidates(sampler: PageSampler, rotations: list[int], hint: Language) -> Detection:
    """Try each rotation with each language, for a page with too little text to detect either."""
    candidates = [
        Detection(rotation, language)
        for rotation in rotations
        if has_horizontal_lines(sampler.create_sample(rotation))
        for language in Language
    ]
    legible_candidates = [
        candidate
        for candidate in candidates
        if score_candidate(sampler, candidate, hint) >= MIN_SAMPLE_CONFIDENCE
    ]
    if not legible_candidates:
        return Detection(0, hint)
    return select_best_candidate(sampler, legible_candidates, hint)


def detect_page(page: Image, hint: Language) -> Detection:
    sampler = PageSampler(page)
    # Confirming the usual case costs less than half as much as orientation detection.
    if is_upright_in_language(sampler, hint):
        # Either Chinese model reads the other script almost as confidently as its own.
        languages = CHINESE_LANGUAGES if hint in CHINESE_LANGUAGES else [hint]
        return select_best_candidate(
            sampler, [Detection(0, language) for language in languages], hint
        )
    orientation = detect_orientation(page)
    if orientation is None:
        return search_candidates(sampler, [0], hint)
    if orientation.confidence < MIN_ORIENTATION_CONFIDENCE:
        return search_candidates(sampler, [0, 90, 180, 270], hint)
    return detect_from_script(sampler, orientation, hint)
