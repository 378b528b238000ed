"""The wording of the note for counsel, in each language."""

from dataclasses import dataclass

from wherein.patent.languages import Language


@dataclass(frozen=True, kw_only=True)
class NoteLabels:
    """A string with braces is a `str.format` template."""

    heading: str
    warning: str
    additions: str
    additions_explanation: str
    added_feature: str
    added_measurement: str
    added_patent_number: str
    confirmed: str
    unconfirmed: str
    findings: str
    # In the order of FindingSeverity.
    severities: tuple[str, str, str]
    questions: str
    empty_list: str
    claim: str
    title: str
    abstract: str


NOTE_LABELS = {
    Language.EN: NoteLabels(
        heading="Note for counsel",
        warning="This note is not part of the application. Do not file it.",
        additions="AI additions",
        additions_explanation="These items were not found in the text that the inventor supplied. "
        "The comparison covers claimed features, measurements and patent numbers; "
        "other statements in the description were not compared.",
        added_feature="Feature: “{}”",
        added_measurement="Value: “{}”",
        added_patent_number="Cited document: “{}”",
        confirmed="Confirmed by the user",
        unconfirmed="Not confirmed",
        findings="Open findings",
        severities=("Fix", "Confirm", "Note"),
        questions="Questions for the inventor",
        empty_list="None.",
        claim="Claim {}",
        title="Title",
        abstract="Abstract",
    ),
    Language.ZH_HANS: NoteLabels(
        heading="给代理师的说明",
        warning="本说明不属于申请文件，请勿提交。",
        additions="AI 添加的内容",
        additions_explanation="以下内容未见于发明人提供的文本。比对范围为权利要求中的特征、数值和专利号，"
        "说明书中的其他陈述未作比对。",
        added_feature="特征：“{}”",
        added_measurement="数值：“{}”",
        added_patent_number="引用文件：“{}”",
        confirmed="用户已确认",
        unconfirmed="尚未确认",
        findings="待处理的问题",
        severities=("需修改", "需确认", "提示"),
        questions="请发明人补充的信息",
        empty_list="无。",
        claim="权利要求{}",
        title="发明名称",
        abstract="摘要",
    ),
    Language.ZH_HANT: NoteLabels(
        heading="給專利師的說明",
        warning="本說明不屬於申請文件，請勿送件。",
        additions="AI 新增的內容",
        additions_explanation="以下內容未見於發明人提供的文字。比對範圍為請求項中的特徵、數值及專利號，"
        "說明書中的其他敘述並未比對。",
        added_feature="特徵：「{}」",
        added_measurement="數值：「{}」",
        added_patent_number="引用文件：「{}」",
        confirmed="使用者已確認",
        unconfirmed="尚未確認",
        findings="待處理的問題",
        severities=("需修改", "需確認", "提示"),
        questions="請發明人補充的資訊",
        empty_list="無。",
        claim="請求項{}",
        title="發明名稱",
        abstract="摘要",
    ),
    Language.KO: NoteLabels(
        heading="변리사 검토용 메모",
        warning="이 메모는 출원 서류가 아닙니다. 제출하지 마세요.",
        additions="AI가 추가한 내용",
        additions_explanation="다음 항목은 발명자가 제공한 글에서 찾을 수 없었습니다. "
        "청구된 특징, 수치, 특허번호를 대조했으며, 명세서의 다른 기재는 대조하지 않았습니다.",
        added_feature="특징: “{}”",
        added_measurement="수치: “{}”",
        added_patent_number="인용 문헌: “{}”",
        confirmed="사용자가 확인함",
        unconfirmed="미확인",
        findings="남은 지적 사항",
        severities=("수정 필요", "확인 필요", "참고"),
        questions="발명자에게 물어볼 사항",
        empty_list="없음.",
        claim="청구항 {}",
        title="발명의 명칭",
        abstract="요약",
    ),
    Language.JA: NoteLabels(
        heading="弁理士向けメモ",
        warning="この書面は出願書類ではありません。提出しないでください。",
        additions="AIが追加した内容",
        additions_explanation="以下の事項は、発明者が提供した文章には見つかりませんでした。"
        "照合したのは請求項の特徴、数値及び特許番号であり、明細書のその他の記載は照合していません。",
        added_feature="特徴：「{}」",
        added_measurement="数値：「{}」",
        added_patent_number="引用文献：「{}」",
        confirmed="ユーザー確認済み",
        unconfirmed="未確認",
        findings="未対応の指摘",
        severities=("要修正", "要確認", "参考"),
        questions="発明者への質問",
        empty_list="なし。",
        claim="請求項{}",
        title="発明の名称",
        abstract="要約",
    ),
}
