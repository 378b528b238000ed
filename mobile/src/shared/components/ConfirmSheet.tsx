import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { InlineError } from "./InlineError";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import type { SheetController } from "./useSheet";

interface ConfirmSheetProps {
  controller: SheetController;
  title: string;
  message: string;
  confirmLabel: string;
  /** The caller closes the sheet when the action succeeds. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isPending?: boolean;
  error?: unknown;
}

export function ConfirmSheet({
  controller,
  title,
  message,
  confirmLabel,
  onConfirm,
  isDestructive,
  isPending,
  error,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <InlineError error={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? "destructive" : "primary"}
        isLoading={isPending}
        onPress={onConfirm}
      />
      <Button
        label={t("common.cancel")}
        variant="plain"
        disabled={isPending}
        onPress={controller.close}
      />
    </>
  );
  return (
    <Sheet controller={controller} title={title} footer={footer} isLocked={isPending}>
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
