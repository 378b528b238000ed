import re

from dev.samples.clauses import list_clauses
from dev.samples.files import load_sample
from dev.samples.types import PromptData, ReplyBuilders
from wherein.patent.claims.parser import parse_claims
from wherein.patent.text.scripts import detect_language

# For each sample element that has a quote, the wording that makes a clause a fitting one.
QUOTE_PATTERNS = {
    1: re.compile(r"collar|sleeve|套|칼라|슬리브|カラー|スリーブ"),
    2: re.compile(r"joint|hinge|接头|接頭|铰|鉸|관절|힌지|関節|ヒンジ"),
}


def select_quotes(element_number: int, patents: list[PromptData]) -> list[str]:
    if element_number not in QUOTE_PATTERNS or not patents:
        return []
    text = patents[0]["text"]
    claims = parse_claims(text, detect_language(text))
    clauses = list_clauses(claims[0].text if claims else text)
    fallback = clauses[-element_number % len(clauses)]
    return [next(filter(QUOTE_PATTERNS[element_number].search, clauses), fallback)]


def build_elements_reply(data: PromptData) -> object:
    samples = load_sample("fto", data["outputLanguage"])["elements"]
    return {
        "elements": [{key: sample[key] for key in ("name", "description")} for sample in samples]
    }


def build_assessment(element_number: int, data: PromptData) -> PromptData:
    sample = load_sample("fto", data["outputLanguage"])["elements"][element_number - 1]
    return {
        "elementNumber": element_number,
        "quotes": select_quotes(element_number, data["patents"]),
        "level": sample["level"],
        "searchTerms": sample["searchTerms"],
        **sample["compared" if data["patents"] else "ranked"],
    }


def build_assessments_reply(data: PromptData) -> object:
    return {
        "assessments": [build_assessment(item["elementNumber"], data) for item in data["elements"]]
    }


REPLY_BUILDERS: ReplyBuilders = {
    "fto_elements": build_elements_reply,
    "fto_assessments": build_assessments_reply,
}
