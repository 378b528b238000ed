"""What each kind of export is called, in its heading and its filename."""

from wherein.exports.schemas import ExportPart
from wherein.patent.export.note_labels import NOTE_LABELS
from wherein.patent.languages import Language
from wherein.tools.names import Tool

TOOL_TITLES = {
    Language.EN: {
        Tool.DRAFTING: "Patent draft",
        Tool.DISCOVERY: "Invention directions",
        Tool.STRATEGY: "Patent strategy",
        Tool.MOCK_EXAM: "Mock examination",
        Tool.FTO: "Freedom-to-operate triage",
        Tool.TRANSLATION: "Translation",
    },
    Language.ZH_HANS: {
        Tool.DRAFTING: "专利草稿",
        Tool.DISCOVERY: "发明方向",
        Tool.STRATEGY: "专利布局",
        Tool.MOCK_EXAM: "模拟审查",
        Tool.FTO: "自由实施初筛",
        Tool.TRANSLATION: "译文",
    },
    Language.ZH_HANT: {
        Tool.DRAFTING: "專利草稿",
        Tool.DISCOVERY: "發明方向",
        Tool.STRATEGY: "專利布局",
        Tool.MOCK_EXAM: "模擬審查",
        Tool.FTO: "自由實施初評",
        Tool.TRANSLATION: "譯文",
    },
    Language.KO: {
        Tool.DRAFTING: "명세서 초안",
        Tool.DISCOVERY: "발명 방향",
        Tool.STRATEGY: "특허 전략",
        Tool.MOCK_EXAM: "모의 심사",
        Tool.FTO: "FTO 검토",
        Tool.TRANSLATION: "번역문",
    },
    Language.JA: {
        Tool.DRAFTING: "明細書の草案",
        Tool.DISCOVERY: "発明の方向性",
        Tool.STRATEGY: "特許戦略",
        Tool.MOCK_EXAM: "模擬審査",
        Tool.FTO: "FTO一次評価",
        Tool.TRANSLATION: "翻訳文",
    },
}

DRAFT_PART_TITLES = {
    Language.EN: {ExportPart.CLAIMS: "Claims", ExportPart.DESCRIPTION: "Description"},
    Language.ZH_HANS: {ExportPart.CLAIMS: "权利要求书", ExportPart.DESCRIPTION: "说明书"},
    Language.ZH_HANT: {ExportPart.CLAIMS: "申請專利範圍", ExportPart.DESCRIPTION: "說明書"},
    Language.KO: {ExportPart.CLAIMS: "청구범위", ExportPart.DESCRIPTION: "발명의 설명"},
    Language.JA: {ExportPart.CLAIMS: "特許請求の範囲", ExportPart.DESCRIPTION: "明細書"},
}


def get_export_title(tool: Tool, part: ExportPart, language: Language) -> str:
    if part is ExportPart.ALL:
        return TOOL_TITLES[language][tool]
    if part is ExportPart.COUNSEL_NOTE:
        return NOTE_LABELS[language].heading
    return DRAFT_PART_TITLES[language][part]
