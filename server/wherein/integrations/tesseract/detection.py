"""Finds the rotation and the language of a page."""

from dataclasses import dataclass
from statistics import fmean

from PIL.Image import Image

from wherein.integrations.tesseract.command import (
    Orientation,
    Segmentation,
    detect_orientation,
    recognize_lines,
)
from wherein.integrations.tesseract.ink import crop_sample, has_horizontal_lines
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
MIN_ORIENTATION_CONFIDENCE = 2
MIN_SAMPLE_CONFIDENCE = 60
# Confidence points that decide a close comparison for the language that the user chose.
HINT_BONUS = 3


@dataclass(frozen=True)
class Detection:
    rotation: int
    language: Language


def measure_confidence(sample: Image, language: Language) -> float:
    lines = recognize_lines(sample, MODELS[language], Segmentation.SINGLE_BLOCK)
    if not lines:
        return 0
    return fmean([line.confidence for line in lines], weights=[len(line.text) for line in lines])


def compare_languages(
    sample: Image, languages: list[Language], hint: Language
) -> tuple[float, Language]:
    """Return the highest confidence and its language."""
    return max(
        (measure_confidence(sample, language) + (HINT_BONUS if language is hint else 0), language)
        for language in languages
    )


def detect_from_script(page: Image, orientation: Orientation, hint: Language) -> Detection:
    languages = SCRIPT_LANGUAGES.get(orientation.script, [Language.EN])
    # Every model reads the Latin words on its page, so an English hint adds no candidate.
    if hint not in (Language.EN, *languages):
        languages = [*languages, hint]
    if len(languages) == 1:
        return Detection(orientation.rotation, languages[0])
    sample = crop_sample(page.rotate(orientation.rotation, expand=True))
    _, language = compare_languages(sample, languages, hint)
    return Detection(orientation.rotation, language)


def detect_by_trial(page: Image, rotations: list[int], hint: Language) -> Detection:
    """Try each rotation with each language, for a page with too little text to detect either."""
    trials = []
    for rotation in rotations:
        sample = crop_sample(page.rotate(rotation, expand=True))
        if has_horizontal_lines(sample):
            confidence, language = compare_languages(sample, list(Language), hint)
            if confidence >= MIN_SAMPLE_CONFIDENCE:
                trials.append((confidence, Detection(rotation, language)))
    _, detection = max(trials, key=lambda trial: trial[0], default=(0, Detection(0, hint)))
    return detection


def detect_page(page: Image, hint: Language) -> Detection:
    orientation = detect_orientation(page)
    if orientation is None:
        return detect_by_trial(page, [0], hint)
    if orientation.confidence < MIN_ORIENTATION_CONFIDENCE:
        return detect_by_trial(page, [0, 90, 180, 270], hint)
    return detect_from_script(page, orientation, hint)
