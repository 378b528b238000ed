import History from "lucide-react-native/icons/history";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/core/api";
import type { Document } from "@/core/api/documents";
import { navigateBack } from "@/core/navigation";
import {
  Button,
  ConfirmSheet,
  DisabledReason,
  useOfflineReason,
  useSheet,
} from "@/shared/components";

import { useOperationMutation } from "../sync/operations";

interface RestoreButtonProps {
  document: Document;
  revision: Schemas["RevisionSummary"];
  hasChanges: boolean;
}

export function RestoreButton({ document, revision, hasChanges }: RestoreButtonProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  const offlineReason = useOfflineReason();
  const mutation = useOperationMutation(document);
  const label = t(
    revision.kind === "original"
      ? "editor.changes.restoreOriginal"
      : "editor.changes.restoreVersion",
  );
  const restoreRevision = (): void =>
    mutation.mutate(
      { type: "restore_revision", revisionNumber: revision.number },
      { onSuccess: () => sheet.closeThen(navigateBack) },
    );
  return (
    <>
      <Button
        variant="secondary"
        icon={History}
        label={label}
        disabled={!!offlineReason || !hasChanges}
        onPress={sheet.open}
      />
      <DisabledReason reason={offlineReason} />
      <ConfirmSheet
        controller={sheet}
        title={label}
        message={t("editor.changes.restoreMessage")}
        confirmLabel={t("editor.changes.restore")}
        isPending={mutation.isPending}
        error={mutation.error}
        onConfirm={restoreRevision}
      />
    </>
  );
}
