import { useTranslation } from "react-i18next";

import type { Schemas } from "@/core/api";

import type { FindingText } from "./useFindingText";

/** Formats the message for a difference between a segment's source and its translation. */
export function useSegmentFindingText({
  code,
  sourceExcerpt,
  excerpt,
  expectedTerm,
}: Schemas["SegmentFinding"]): Omit<FindingText, "label"> {
  const { t } = useTranslation();
  const options = { replace: { source: sourceExcerpt, target: excerpt, term: expectedTerm } };
  return {
    title: t(`translation.findings.${code}.title`, options),
    fix: t(`translation.findings.${code}.fix`, options),
  };
}
