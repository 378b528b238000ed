import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DraftDocument } from "@/core/api/documents";
import { Button, Column, DisabledReason, InlineError, useOfflineReason } from "@/shared/components";

import { useInsertBlock } from "./useInsertBlock";

export function AddClaimButton({ document }: { document: DraftDocument }): ReactNode {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const { insertClaim, isPending, error } = useInsertBlock(document);
  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        isCompact
        icon={Plus}
        label={t("editor.actions.addIndependent")}
        isLoading={isPending}
        disabled={!!offlineReason}
        onPress={insertClaim}
      />
      <DisabledReason reason={offlineReason} />
      <InlineError error={error} />
    </Column>
  );
}
