from wherein.patent.lexicons.lexicon import (
    HeadingPatterns,
    Lexicon,
    ReferencePatterns,
    ReferenceWording,
)
from wherein.patent.text.patterns import SPACE, match_cjk_words

CLAIM = match_cjk_words("請求項, 申請專利範圍, 權利要求")
AMONG = match_cjk_words("中, 中的, 中之, 的, 之, 之中, 其中")
ANY = match_cjk_words("任一, 任意一, 任何一, 任1, 之一, 一項, 至少一")
SELECTOR = rf"(?:{AMONG}{SPACE})?{ANY}(?:{SPACE}[項者個])?"
PRECEDING = match_cjk_words("前述, 上述, 以上, 前面, 先前")

LEXICON = Lexicon(
    references=ReferencePatterns(
        # 如第1項 may open a claim without the noun.
        keyword=rf"{CLAIM}(?:{SPACE}第)?|第(?<=\A如第)",
        number_prefix="第",
        number_suffix="項",
        range_connector=match_cjk_words("至, 到"),
        or_connector=match_cjk_words("或, 或者, 或是"),
        and_connector=match_cjk_words("和, 及, 與, 以及, 及/或"),
        selector=rf"{SPACE}{SELECTOR}(?:{SPACE}{CLAIM})?",
        all_preceding_claims=(
            rf"(?:{ANY}項?)?{PRECEDING}{SPACE}(?:{SELECTOR}{SPACE})?{CLAIM}(?:{SPACE}{SELECTOR})?"
        ),
        previous_claim=match_cjk_words("前一, 上一, 前一項, 上一項") + SPACE + CLAIM,
    ),
    reference_wording=ReferenceWording(
        example="請求項1",
        comma="、",
        range_connector="至",
        last_connector="或",
        selector="中任一項",
    ),
    headings=HeadingPatterns(
        title=match_cjk_words("發明名稱, 中文發明名稱, 新型名稱, 中文新型名稱"),
        abstract=match_cjk_words("摘要, 發明摘要, 中文發明摘要, 新型摘要, 中文"),
        claims=match_cjk_words("申請專利範圍, 發明申請專利範圍, 新型申請專利範圍, 權利要求書"),
        background=match_cjk_words("先前技術"),
        description=match_cjk_words("""說明書, 發明說明書, 發明專利說明書, 發明說明, 技術領域,
            發明所屬之技術領域, 發明內容, 新型內容, 實施方式"""),
        # A grant gazette prints only the claims and 圖式簡單說明, which is no description.
        other=match_cjk_words("""符號說明, 主要元件符號說明, 圖式, 發明圖式, 代表圖, 指定代表圖,
            英文, 英文發明名稱, 英文發明摘要, 序列表, 圖式簡單說明"""),
    ),
    claim_opening=match_cjk_words("一種, 如, 根據, 依據"),
    new_subject=match_cjk_words("一種"),
    transition=match_cjk_words("其特徵在於, 包含, 包括, 具備"),
    deleted_status=match_cjk_words("刪除, 已刪除, 本項刪除"),
    amendment_status=match_cjk_words("修正, 已修正, 修正後, 新增, 原始, 未修正"),
    page_header=r"第 ?\d+ ?頁(?:, ?共 ?\d+ ?頁)?(?: ?\(.{1,12}\))?",
    # The excluded characters form words such as 視圖 (view) and 地圖 (map), which take a numeral.
    figure_keyword=r"圖(?<![視地意試繪]圖)|第(?=\s?\d{1,3}[A-Z]?\s?圖(?![案像形層框]))",
    patent_keyword=match_cjk_words("專利, 專利第, 專利號, 申請號, 公開號, 公告號, 公開第") + "為?",
    indefinite_words=match_cjk_words("例如, 諸如, 較佳, 大約, 大致, 接近, 最好是, 必要時, 或類似"),
    definite_phrases=match_cjk_words(
        "接近開關, 接近感測器, 接近或遠離, 接近該, 接近所述, 最接近, 更接近"
    ),
    unit_names={
        "nm": "奈米",
        "mm": "公釐, 公厘",
        "cm": "釐米",
        "m": "公尺",
        "inch": "英吋, 吋",
        "g": "公克",
        "min": "分鐘",
        "h": "小時, 個小時",
        "month": "個月",
        "mol": "莫耳",
        "%": "莫耳%",
        "bit": "位元",
        "byte": "位元組",
        "L": "公升",
        "N": "牛頓",
        "Nm": "牛頓米, 牛頓公尺",
        "mAh": "毫安時, 毫安培小時",
        "Ω": "歐姆",
        "Hz": "赫茲",
        "dB": "分貝",
        "cycles": "個循環",
    },
    unit_homographs=match_cjk_words("升溫, 升壓, 天線, 次級"),
    counters=match_cjk_words("個, 種, 份, 重量份"),
)
