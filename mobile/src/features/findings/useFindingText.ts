import { useTranslation } from "react-i18next";

import type { Schemas } from "@/core/api";
import type { Finding } from "@/core/api/documents";

export interface FindingText {
  title: string;
  /** What to do about it. */
  fix: string;
  /** A few words, for a tag. */
  label: string;
}

export function useFindingText({
  code,
  params,
  excerpt,
}: Pick<Finding, "code" | "params" | "excerpt">): FindingText {
  const { t } = useTranslation();
  const { office, unit } = params as { office?: Schemas["Office"]; unit?: "words" | "characters" };
  // `replace` keeps a param named `count` from selecting a plural form.
  const options = {
    replace: {
      ...params,
      excerpt,
      office: office && t(`findings.offices.${office}`),
      unit: unit && t(`findings.units.${unit}`),
    },
  };
  return {
    title: t(`findings.codes.${code}.title`, options),
    fix: t(`findings.codes.${code}.fix`, options),
    label: t(`findings.codes.${code}.label`),
  };
}
