"""Each office's section headings and paragraph and claim labels, keyed by the draft's language."""

from wherein.patent.draft import SectionKind
from wherein.patent.languages import Language

FULL_WIDTH_DIGITS = str.maketrans("0123456789", "０１２３４５６７８９")

# The keys of each table are the sections of a draft in that language, in order.
SECTION_HEADINGS: dict[Language, dict[SectionKind, str]] = {
    Language.EN: {
        SectionKind.TECHNICAL_FIELD: "TECHNICAL FIELD",
        SectionKind.BACKGROUND: "BACKGROUND OF THE INVENTION",
        SectionKind.SUMMARY: "BRIEF SUMMARY OF THE INVENTION",
        SectionKind.DRAWINGS: "BRIEF DESCRIPTION OF THE SEVERAL VIEWS OF THE DRAWING",
        SectionKind.DETAILED_DESCRIPTION: "DETAILED DESCRIPTION OF THE INVENTION",
    },
    Language.ZH_HANS: {
        SectionKind.TECHNICAL_FIELD: "技术领域",
        SectionKind.BACKGROUND: "背景技术",
        SectionKind.SUMMARY: "发明内容",
        SectionKind.DRAWINGS: "附图说明",
        SectionKind.DETAILED_DESCRIPTION: "具体实施方式",
    },
    Language.ZH_HANT: {
        SectionKind.TECHNICAL_FIELD: "【技術領域】",
        SectionKind.BACKGROUND: "【先前技術】",
        SectionKind.SUMMARY: "【發明內容】",
        SectionKind.DRAWINGS: "【圖式簡單說明】",
        SectionKind.DETAILED_DESCRIPTION: "【實施方式】",
    },
    Language.KO: {
        SectionKind.TECHNICAL_FIELD: "【기술분야】",
        SectionKind.BACKGROUND: "【발명의 배경이 되는 기술】",
        SectionKind.PROBLEM: "【해결하려는 과제】",
        SectionKind.SOLUTION: "【과제의 해결 수단】",
        SectionKind.EFFECTS: "【발명의 효과】",
        SectionKind.DRAWINGS: "【도면의 간단한 설명】",
        SectionKind.DETAILED_DESCRIPTION: "【발명을 실시하기 위한 구체적인 내용】",
    },
    Language.JA: {
        SectionKind.TECHNICAL_FIELD: "【技術分野】",
        SectionKind.BACKGROUND: "【背景技術】",
        SectionKind.PROBLEM: "【発明が解決しようとする課題】",
        SectionKind.SOLUTION: "【課題を解決するための手段】",
        SectionKind.EFFECTS: "【発明の効果】",
        SectionKind.DRAWINGS: "【図面の簡単な説明】",
        SectionKind.DETAILED_DESCRIPTION: "【発明を実施するための形態】",
    },
}

PARAGRAPH_LABELS = {
    Language.EN: "[{:04}]",
    Language.ZH_HANS: "[{:04}]",
    Language.ZH_HANT: "【{:04}】",
    Language.KO: "【{:04}】",
    Language.JA: "【{:04}】",
}

CLAIM_LABELS = {
    Language.EN: "{}.",
    Language.ZH_HANS: "{}.",
    Language.ZH_HANT: "【請求項{}】",
    Language.KO: "【청구항 {}】",
    Language.JA: "【請求項{}】",
}


def localize_digits(text: str, language: Language) -> str:
    return text.translate(FULL_WIDTH_DIGITS) if language is Language.JA else text


def format_paragraph_label(number: int, language: Language) -> str:
    return localize_digits(PARAGRAPH_LABELS[language].format(number), language)


def format_claim_label(number: int, language: Language) -> str:
    return localize_digits(CLAIM_LABELS[language].format(number), language)
