import type { Schemas } from "./account";

/** Three claims in each language. Claim 3 refers to a spring that no claim introduces. */
export const CLAIM_TEXTS: Record<Schemas["Language"], string> = {
  en: `1. A rotor support comprising: a frame; a strut; a joint about which the strut pivots toward the frame; and a collar movable along the strut to restrain pivoting of the joint.
2. The rotor support of claim 1, wherein the collar has a tapered bore that engages the joint.
3. The rotor support of claim 1, wherein the spring urges the collar.`,
  "zh-Hans": `1. 一种旋翼支架，其特征在于，包括：机架；支杆；关节，所述支杆绕所述关节的铰轴朝所述机架转动；以及套环，所述套环可沿所述支杆移动以限制所述关节转动。
2. 根据权利要求1所述的旋翼支架，其特征在于，所述套环具有与所述关节配合的锥孔。
3. 根据权利要求1所述的旋翼支架，其特征在于，所述弹簧推动所述套环。`,
  "zh-Hant": `【請求項1】一種旋翼支架，包含：一機架；一支桿；一關節，該支桿繞該關節的鉸軸朝該機架轉動；以及一套環，該套環可沿該支桿移動以限制該關節轉動。
【請求項2】如請求項1所述之旋翼支架，其中該套環具有與該關節配合的一錐孔。
【請求項3】如請求項1所述之旋翼支架，其中該彈簧推動該套環。`,
  ko: `【청구항 1】프레임; 지주; 상기 지주를 상기 프레임 쪽으로 회동시키는 관절; 및 상기 지주를 따라 이동하여 회동을 구속하는 칼라를 포함하는 로터 지지대.
【청구항 2】제1항에 있어서, 상기 칼라는 상기 관절과 맞물리는 테이퍼 구멍을 가지는 로터 지지대.
【청구항 3】제1항에 있어서, 상기 스프링은 상기 칼라를 가압하는 로터 지지대.`,
  ja: `【請求項１】フレームと、支柱と、前記支柱を前記フレームに向けて回動させる関節と、前記支柱に沿って移動して回動を規制するカラーと、を備えるロータ支持体。
【請求項２】前記カラーは前記関節に係合するテーパ孔を有する請求項１に記載のロータ支持体。
【請求項３】前記スプリングは前記カラーを付勢する、請求項１に記載のロータ支持体。`,
};
