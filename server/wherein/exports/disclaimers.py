"""The disclaimer on each export, in the wording of the app's banner for that tool."""

from wherein.patent.languages import Language
from wherein.tools.names import Tool

DRAFT_DISCLAIMERS = {
    Language.EN: "First-pass draft, not legal advice. "
    "Have a qualified patent attorney or agent review it.",
    Language.ZH_HANS: "仅为初稿，不构成法律意见。请交由具备资质的专利代理师或律师审阅。",
    Language.ZH_HANT: "僅為初稿，並非法律意見。請交由合格的專利師或律師審閱。",
    Language.KO: "초안이며 법률 자문이 아닙니다. 자격을 갖춘 변리사나 변호사의 검토를 받으세요.",
    Language.JA: "初稿であり、法的助言ではありません。弁理士または弁護士の確認を受けてください。",
}
SIGNAL_DISCLAIMERS = {
    Language.EN: "A screening signal, not legal advice. "
    "Review it with a qualified patent attorney or agent.",
    Language.ZH_HANS: "仅供初步筛查，不构成法律意见。请与具备资质的专利代理师或律师共同审阅。",
    Language.ZH_HANT: "僅供初步篩選參考，並非法律意見。請與合格的專利師或律師一同檢視。",
    Language.KO: "1차 검토용 참고 자료이며 법률 자문이 아닙니다. "
    "변리사나 변호사와 함께 검토하세요.",
    Language.JA: "一次評価の目安であり、法的助言ではありません。"
    "弁理士または弁護士にご確認ください。",
}
PRACTICE_DISCLAIMERS = {
    Language.EN: "Practice, not a prediction or legal advice. "
    "Review it with a qualified patent attorney or agent.",
    Language.ZH_HANS: "仅供演练，不构成预测或法律意见。请与具备资质的专利代理师或律师共同审阅。",
    Language.ZH_HANT: "僅供演練，並非預測或法律意見。請與合格的專利師或律師一同檢視。",
    Language.KO: "연습용이며 예측이나 법률 자문이 아닙니다. 변리사나 변호사와 함께 검토하세요.",
    Language.JA: "練習用であり、予測や法的助言ではありません。弁理士または弁護士にご確認ください。",
}

DISCLAIMERS = {
    Tool.DRAFTING: DRAFT_DISCLAIMERS,
    Tool.TRANSLATION: DRAFT_DISCLAIMERS,
    Tool.DISCOVERY: SIGNAL_DISCLAIMERS,
    Tool.STRATEGY: SIGNAL_DISCLAIMERS,
    Tool.FTO: SIGNAL_DISCLAIMERS,
    Tool.MOCK_EXAM: PRACTICE_DISCLAIMERS,
}
