import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/core/api";
import { Column, SectionTitle, Text } from "@/shared/components";
import { joinDetails } from "@/shared/text";

/** The checks that could not run, by reason, so that none appears to have passed. */
export function SkippedChecks({ checks }: { checks: Schemas["SkippedCheck"][] }): ReactNode {
  const { t } = useTranslation();
  if (checks.length === 0) return null;
  const reasons = [...new Set(checks.map(({ reason }) => reason))];
  const listNames = (reason: Schemas["SkipReason"]): Set<string> =>
    new Set(
      checks
        .filter((check) => check.reason === reason)
        .map(({ code }) => t(`findings.codes.${code}.check`)),
    );
  return (
    <>
      <SectionTitle title={t("findings.notChecked")} />
      <Column gap="md">
        {reasons.map((reason) => (
          <Column key={reason} gap="xs">
            <Text>{joinDetails(...listNames(reason))}</Text>
            <Text variant="caption" color="textMuted">
              {t(`findings.skipReasons.${reason}`)}
            </Text>
          </Column>
        ))}
      </Column>
    </>
  );
}
