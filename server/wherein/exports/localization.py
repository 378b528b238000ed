"""The title and the disclaimer of each kind of export."""

from typing import Literal

from pydantic import BaseModel

from wherein.exports.schemas import ExportPart
from wherein.patent.export.localization import LOCALES as DOCUMENT_LOCALES
from wherein.patent.languages import Language
from wherein.patent.locales import load_locales
from wherein.tools.names import Tool

DisclaimerKind = Literal["draft", "screening", "practice"]

DISCLAIMER_KINDS: dict[Tool, DisclaimerKind] = {
    Tool.DRAFTING: "draft",
    Tool.TRANSLATION: "draft",
    Tool.DISCOVERY: "screening",
    Tool.STRATEGY: "screening",
    Tool.FTO: "screening",
    Tool.MOCK_EXAM: "practice",
}


class ExportLocale(BaseModel):
    tool_titles: dict[Tool, str]
    part_titles: dict[ExportPart, str]
    # In the wording of the app's banners.
    disclaimers: dict[DisclaimerKind, str]


LOCALES = load_locales("wherein.exports", ExportLocale)


def get_export_title(tool: Tool, part: ExportPart, language: Language) -> str:
    if part is ExportPart.ALL:
        return LOCALES[language].tool_titles[tool]
    if part is ExportPart.COUNSEL_NOTE:
        return DOCUMENT_LOCALES[language].note.heading
    return LOCALES[language].part_titles[part]


def get_disclaimer(tool: Tool, language: Language) -> str:
    return LOCALES[language].disclaimers[DISCLAIMER_KINDS[tool]]
