import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/core/network";

import { Text } from "./Text";

/** The reason to show on a control that needs the server, or undefined when online. */
export function useOfflineReason(): string | undefined {
  const { t } = useTranslation();
  return useIsOnline() ? undefined : t("common.needsConnection");
}

/** Says why the button beside it is disabled. Nothing is rendered without a reason. */
export function DisabledReason({ reason }: { reason: string | undefined }): ReactNode {
  if (!reason) return null;
  return (
    <Text variant="caption" color="textMuted" align="center" aria-live="polite">
      {reason}
    </Text>
  );
}
