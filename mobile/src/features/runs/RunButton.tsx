import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, DisabledReason, useOfflineReason } from "@/shared/components";

interface RunButtonProps {
  label: string;
  cost: number;
  disabledReason?: string;
  onPress: () => void;
}

export function RunButton({ label, cost, disabledReason, onPress }: RunButtonProps): ReactNode {
  const { t } = useTranslation();
  const reason = useOfflineReason() ?? disabledReason;
  return (
    <>
      <DisabledReason reason={reason} />
      <Button
        label={label}
        detail={t("common.credits", { count: cost })}
        disabled={!!reason}
        onPress={onPress}
      />
    </>
  );
}
