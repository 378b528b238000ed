"""The text that an export adds to a document, in each language."""

from dataclasses import dataclass

from wherein.patent.languages import Language


@dataclass(frozen=True, kw_only=True)
class ExportLabels:
    deleted_drawing: str
    untranslated: str


EXPORT_LABELS = {
    Language.EN: ExportLabels(
        deleted_drawing="(This drawing was deleted from the project.)",
        untranslated="(Not translated)",
    ),
    Language.ZH_HANS: ExportLabels(
        deleted_drawing="（该附图已从项目中删除。）",
        untranslated="（未翻译）",
    ),
    Language.ZH_HANT: ExportLabels(
        deleted_drawing="（此圖式已從專案中刪除。）",
        untranslated="（未翻譯）",
    ),
    Language.KO: ExportLabels(
        deleted_drawing="(이 도면은 프로젝트에서 삭제되었습니다.)",
        untranslated="(번역되지 않음)",
    ),
    Language.JA: ExportLabels(
        deleted_drawing="（この図面はプロジェクトから削除されました。）",
        untranslated="（未翻訳）",
    ),
}
