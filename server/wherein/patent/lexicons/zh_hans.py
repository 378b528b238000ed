from wherein.patent.lexicons.lexicon import (
    HeadingPatterns,
    Lexicon,
    ReferencePatterns,
    ReferenceWording,
)
from wherein.patent.text.patterns import SPACE, match_cjk_words

CLAIM = match_cjk_words("权利要求, 权利要求书, 权项, 请求项")
AMONG = match_cjk_words("中, 中的, 的, 之, 之中, 其中")
ANY = match_cjk_words("任一, 任意一, 任何一, 任意, 任1, 之一, 一项, 至少一")
ITEM = match_cjk_words("项, 个, 条")
SELECTOR = rf"(?:{AMONG}{SPACE})?{ANY}(?:{SPACE}{ITEM})?"
PRECEDING = match_cjk_words("前述, 上述, 以上, 前面, 在前, 先前")
DOCUMENT_NAME = match_cjk_words("权利要求书, 说明书, 说明书附图, 附图")

LEXICON = Lexicon(
    references=ReferencePatterns(
        # 如权1 abbreviates 如权利要求1.
        keyword=rf"{CLAIM}(?:{SPACE}第)?|权(?<=[如据]权)",
        number_prefix="第",
        number_suffix="项",
        range_connector=match_cjk_words("至, 到"),
        or_connector=match_cjk_words("或, 或者, 或是"),
        and_connector=match_cjk_words("和, 及, 与, 以及, 和/或"),
        selector=rf"{SPACE}{SELECTOR}(?:{SPACE}{CLAIM})?",
        all_preceding_claims=(
            rf"(?:{ANY}{ITEM}?)?{PRECEDING}{SPACE}(?:{SELECTOR}{SPACE})?{CLAIM}"
            rf"(?:{SPACE}{SELECTOR})?"
        ),
        previous_claim=match_cjk_words("前一, 上一, 前一项, 上一项") + SPACE + CLAIM,
    ),
    reference_wording=ReferenceWording(
        example="权利要求1",
        comma="、",
        range_connector="至",
        last_connector="或",
        selector="中任一项",
    ),
    headings=HeadingPatterns(
        title=match_cjk_words("发明名称, 实用新型名称"),
        abstract=match_cjk_words("摘要, 说明书摘要"),
        claims=match_cjk_words("权利要求书, 权利要求"),
        background=match_cjk_words("背景技术"),
        description=match_cjk_words(
            "说明书, 技术领域, 发明内容, 实用新型内容, 附图说明, 具体实施方式"
        ),
        other=match_cjk_words("说明书附图, 摘要附图, 序列表"),
    ),
    claim_opening=match_cjk_words("一种, 根据, 如, 按照, 依据"),
    new_subject=match_cjk_words("一种"),
    transition=match_cjk_words("其特征在于, 其特征是, 包括, 包含"),
    deleted_status=match_cjk_words("删除, 已删除, 取消"),
    amendment_status=match_cjk_words("修改, 已修改, 修改后, 新增, 原始, 未修改"),
    page_header=rf"(?:{DOCUMENT_NAME}{SPACE})?\d+ ?(?:/ ?\d+ ?)?页",
    # The excluded characters form words such as 视图 (view) and 地图 (map), which take a numeral.
    figure_keyword="图(?<![视地意试绘位]图)",
    patent_keyword=match_cjk_words("专利, 专利第, 专利号, 申请号, 公开号, 公告号") + "为?",
    indefinite_words=match_cjk_words("""较厚, 较薄, 较强, 较弱, 很厚, 很薄, 很强, 很弱, 高温, 高压,
        例如, 比如, 最好是, 优选, 尤其是, 必要时, 大约, 约, 大致, 接近, 等, 或类似物"""),
    definite_phrases=match_cjk_words("""约束, 约定, 节约, 预约, 合约, 契约, 制约, 签约, 简约, 规约,
        相等, 均等, 不等, 同等, 对等, 平等, 中等, 该等, 接近开关, 接近传感器, 接近或远离, 接近所述,
        最接近, 更接近""")
    # 高压 (high pressure) is indefinite as a condition, not in the name of a part.
    + r"|高[温压](?![下的时,;。]|条件|环境|状态|处理|高[温压])"
    # 等 means "and so on" only at the end of a phrase; elsewhere it starts a word such as 等于.
    + rf"|等(?!{SPACE}(?:[等,;。.)]|$))",
    unit_names={
        "nm": "纳米",
        "μm": "微米",
        "mm": "毫米",
        "cm": "厘米, 公分",
        "m": "米",
        "km": "千米, 公里",
        "inch": "英寸",
        "mg": "毫克",
        "g": "克",
        "kg": "千克, 公斤",
        "μs": "微秒",
        "ms": "毫秒",
        "s": "秒",
        "min": "分钟",
        "h": "小时, 个小时",
        "day": "天",
        "week": "星期, 个星期",
        "month": "个月",
        "mol": "摩尔",
        "bit": "比特",
        "byte": "字节",
        "°": "度, 摄氏度",
        "%": "重量%, 质量%, 体积%, 摩尔%",
        "mL": "毫升",
        "L": "升",
        "N": "牛, 牛顿",
        "Nm": "牛米, 牛·米, 牛顿米",
        "Pa": "帕",
        "kPa": "千帕",
        "MPa": "兆帕",
        "V": "伏, 伏特",
        "mA": "毫安",
        "mAh": "毫安时",
        "A": "安培",
        "W": "瓦, 瓦特",
        "kW": "千瓦",
        "Ω": "欧姆",
        "Hz": "赫兹",
        "rpm": "转/分, 转每分",
        "dB": "分贝",
        "cycles": "次, 倍, 个循环",
    },
    unit_homographs=match_cjk_words(
        "克服, 度量, 升降, 升高, 升起, 升温, 升至, 升压, 升程, 天线, 次级, 次序"
    ),
    counters=match_cjk_words("个, 种, 份, 重量份"),
)
