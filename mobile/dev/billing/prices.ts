import type { Tier } from "@/core/api/subscription";
import type { StorePlan } from "@/core/services/billing";

const PRICES = {
  USD: { lite: [9.99, 99.99], standard: [29.99, 299.99], pro: [79.99, 799.99] },
  CNY: { lite: [68, 688], standard: [198, 1_998], pro: [548, 5_498] },
  TWD: { lite: [320, 3_190], standard: [990, 9_900], pro: [2_590, 25_900] },
  KRW: { lite: [14_000, 139_000], standard: [44_000, 439_000], pro: [119_000, 1_190_000] },
  JPY: { lite: [1_500, 15_000], standard: [4_500, 45_000], pro: [12_000, 120_000] },
} satisfies Record<string, Record<Tier, [monthly: number, annual: number]>>;

const CURRENCY_BY_REGION: Record<string, keyof typeof PRICES> = {
  CN: "CNY",
  TW: "TWD",
  KR: "KRW",
  JP: "JPY",
};

export const FAKE_STORE = "app_store";

export function listFakePlans(regionCode: string | null, languageTag: string): StorePlan[] {
  const currency = CURRENCY_BY_REGION[regionCode ?? ""] ?? "USD";
  const formatter = new Intl.NumberFormat(languageTag, {
    style: "currency",
    currency,
    minimumFractionDigits: 0,
  });
  return (Object.keys(PRICES[currency]) as Tier[]).flatMap((tier) =>
    PRICES[currency][tier].map((price, index) => ({
      store: FAKE_STORE,
      tier,
      interval: index === 0 ? "month" : "year",
      price,
      formattedPrice: formatter.format(price),
    })),
  );
}
