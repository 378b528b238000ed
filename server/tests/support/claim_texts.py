"""Three claims in each language. Claim 3 refers to a spring that no claim introduces."""

CLAIM_TEXTS = {
    "en": (
        "1. A folding arm comprising: a boom; a hinge; and a sleeve slidable along the\n"
        "boom to cover the hinge.\n"
        "2. The folding arm of claim 1, wherein the sleeve has a tapered bore.\n"
        "3. The folding arm of claim 1, wherein the spring urges the sleeve."
    ),
    "zh-Hans": (
        "1. 一种折叠机臂，其特征在于，包括：臂杆；铰链；以及套筒，所述套筒沿所述臂杆\n"
        "滑动以覆盖所述铰链。\n"
        "2. 根据权利要求1所述的折叠机臂，其特征在于，所述套筒具有锥孔。\n"
        "3. 根据权利要求1所述的折叠机臂，其特征在于，所述弹簧推动所述套筒。"
    ),
    "zh-Hant": (
        "【請求項1】一種摺疊機臂，包含：一臂桿；一鉸鏈；以及一套筒，沿該臂桿滑動以覆蓋該鉸鏈。\n"
        "【請求項2】如請求項1所述之摺疊機臂，其中該套筒具有一錐孔。\n"
        "【請求項3】如請求項1所述之摺疊機臂，其中該彈簧推動該套筒。"
    ),
    "ko": (
        "【청구항 1】붐; 힌지; 및 상기 붐을 따라 이동하는 슬리브를 포함하는 접이식 암.\n"
        "【청구항 2】제1항에 있어서, 상기 슬리브는 테이퍼 구멍을 가지는 접이식 암.\n"
        "【청구항 3】제1항에 있어서, 상기 스프링은 상기 슬리브를 가압하는 접이식 암."
    ),
    "ja": (
        "【請求項１】ブームと、ヒンジと、前記ヒンジを覆うスリーブと、を備えるアーム。\n"
        "【請求項２】前記スリーブはテーパ孔を有する、請求項１に記載のアーム。\n"
        "【請求項３】前記スプリングは前記スリーブを付勢する、請求項１に記載のアーム。"
    ),
}
