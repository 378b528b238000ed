"""The text that an export adds to a document, in each language."""

from dataclasses import dataclass

from wherein.patent.languages import Language


@dataclass(frozen=True, kw_only=True)
class ExportLabels:
    disclaimer: str
    deleted_drawing: str
    untranslated: str


EXPORT_LABELS = {
    Language.EN: ExportLabels(
        disclaimer="First-pass AI output, not legal advice. "
        "Have a qualified patent attorney or agent review it.",
        deleted_drawing="(This drawing was deleted from the project.)",
        untranslated="(Not translated)",
    ),
    Language.ZH_HANS: ExportLabels(
        disclaimer="本文件为AI生成的初步结果，不构成法律意见。请交由有资质的专利律师或专利代理师审阅。",
        deleted_drawing="（该附图已从项目中删除。）",
        untranslated="（未翻译）",
    ),
    Language.ZH_HANT: ExportLabels(
        disclaimer="本文件為AI產生的初步結果，不構成法律意見。請交由合格的專利師或專利代理人審閱。",
        deleted_drawing="（此圖式已從專案中刪除。）",
        untranslated="（未翻譯）",
    ),
    Language.KO: ExportLabels(
        disclaimer="AI가 작성한 1차 결과물이며 법률 자문이 아닙니다. 변리사의 검토를 받으세요.",
        deleted_drawing="(이 도면은 프로젝트에서 삭제되었습니다.)",
        untranslated="(번역되지 않음)",
    ),
    Language.JA: ExportLabels(
        disclaimer="AIによる一次的な出力であり、法的助言ではありません。弁理士又は弁護士の確認を受けてください。",
        deleted_drawing="（この図面はプロジェクトから削除されました。）",
        untranslated="（未翻訳）",
    ),
}
