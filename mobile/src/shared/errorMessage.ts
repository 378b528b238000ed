import { ApiError } from "@/core/api";
import { i18n } from "@/core/i18n";
import { resources } from "@/core/i18n/resources";

const FEATURE_NAMES = Object.keys(resources.en.translation);

/** Words an error for the user. Each feature's strings list its own error codes under `errors`. */
export function getErrorMessage(error: unknown): string {
  const defaultValue = i18n.t("common.errors.internal_error");
  if (!(error instanceof ApiError)) return defaultValue;
  const keys = FEATURE_NAMES.map((feature) => `${feature}.errors.${error.code}`);
  return i18n.t(keys, { ...error.params, defaultValue });
}
