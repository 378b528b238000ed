/** Formats numbers and dates in the interface language. */
import { i18n } from "@/core/i18n";

const DAY_MS = 24 * 60 * 60 * 1000;

export function formatNumber(value: number): string {
  return value.toLocaleString(i18n.language);
}

export function formatSignedNumber(value: number): string {
  return `${value < 0 ? "−" : "+"}${formatNumber(Math.abs(value))}`;
}

/** "Jan 8", with the year only when it is not the current one. */
export function formatDate(timestamp: string): string {
  const date = new Date(timestamp);
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : "numeric";
  return date.toLocaleDateString(i18n.language, { year, month: "short", day: "numeric" });
}

export function formatTime(timestamp: string): string {
  return new Date(timestamp).toLocaleTimeString(i18n.language, {
    hour: "numeric",
    minute: "2-digit",
  });
}

/** Calendar days from today: 0 for today, negative for the past. */
export function countDaysUntil(timestamp: string): number {
  const difference = new Date(timestamp).setHours(0, 0, 0, 0) - new Date().setHours(0, 0, 0, 0);
  return Math.round(difference / DAY_MS);
}

/** "Today", "Yesterday" or the date. Hermes has no Intl.RelativeTimeFormat. */
export function formatDay(timestamp: string): string {
  const dayCount = countDaysUntil(timestamp);
  if (dayCount === 0) return i18n.t("common.today");
  return dayCount === -1 ? i18n.t("common.yesterday") : formatDate(timestamp);
}
