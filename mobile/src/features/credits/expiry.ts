import type { Schemas } from "@/core/api";
import { i18n } from "@/core/i18n";
import { countDaysUntil, formatDate, formatTime } from "@/shared/format";

export type CreditLot = Schemas["CreditLotResponse"];

const EXPIRY_WARNING_DAYS = 30;

export function isExpiringSoon({ expiresAt }: CreditLot): boolean {
  return countDaysUntil(expiresAt) <= EXPIRY_WARNING_DAYS;
}

export function formatLotExpiry({ expiresAt }: CreditLot): string {
  const count = countDaysUntil(expiresAt);
  // A lot from the offline cache can be past its expiry.
  if (count < 0) return i18n.t("credits.expiredOn", { date: formatDate(expiresAt) });
  if (count === 0) return i18n.t("credits.expireToday", { time: formatTime(expiresAt) });
  return i18n.t("credits.expireIn", { count, date: formatDate(expiresAt) });
}

/** "25 expire on Jan 31": all the credits that expire first. `lots` is in spending order. */
export function formatNextExpiry(lots: CreditLot[]): string | undefined {
  const [firstLot] = lots;
  if (!firstLot) return undefined;
  const date = formatDate(firstLot.expiresAt);
  const count = lots
    .filter((lot) => formatDate(lot.expiresAt) === date)
    .reduce((sum, lot) => sum + lot.remaining, 0);
  return i18n.t("credits.nextExpiry", { count, date });
}
