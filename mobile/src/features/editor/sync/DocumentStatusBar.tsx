import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Document } from "@/core/api/documents";
import { useIsOnline } from "@/core/network";
import { spacing } from "@/core/theme";
import { IconButton, TextButton, useSheet } from "@/shared/components";
import { getErrorMessage } from "@/shared/errorMessage";

import { getBlockLabel } from "../blocks";
import { openEditor } from "../navigation";
import { ConflictSheet } from "./ConflictSheet";
import { useSaveStatus } from "./hooks";
import { clearUndoStack, useLastUndoEntry, useUndoMutation } from "./operations";
import { isConflict, type PendingEdit } from "./pendingEdit";
import { SAVE_STATUS_ICONS } from "./SaveStatusLabel";
import { StatusRow } from "./StatusRow";
import { useDocumentEdits } from "./useDocumentQuery";

/** Edits that need attention or a connection, and the undo of the last operation. */
export function DocumentStatusBar({ document }: { document: Document }): ReactNode {
  const { t } = useTranslation();
  const conflictSheet = useSheet();
  const [reviewedBlockId, setReviewedBlockId] = useState<string>();
  const edits = useDocumentEdits(document.id);
  const refusedEdit = edits.find((edit) => edit.refusal);
  const status = useSaveStatus(edits.find((edit) => !edit.refusal));

  function reviewEdit(edit: PendingEdit): void {
    if (!isConflict(edit)) return openEditor(document.id, edit.blockId);
    setReviewedBlockId(edit.blockId);
    conflictSheet.open();
  }

  return (
    <View aria-live="polite">
      {refusedEdit && (
        <StatusRow
          icon={CircleAlert}
          isAlert
          message={t(`editor.bar.${isConflict(refusedEdit) ? "conflict" : "refused"}`, {
            block: getBlockLabel(document, refusedEdit.blockId),
          })}
        >
          <TextButton label={t("editor.conflict.review")} onPress={() => reviewEdit(refusedEdit)} />
        </StatusRow>
      )}
      {status !== "saved" && status !== "refused" && (
        <StatusRow
          icon={SAVE_STATUS_ICONS[status]}
          isAlert={status === "notStored"}
          message={t(`editor.bar.${status}`)}
        />
      )}
      <UndoRow document={document} />
      <ConflictSheet
        controller={conflictSheet}
        document={document}
        edit={edits.find((edit) => edit.blockId === reviewedBlockId && isConflict(edit))}
      />
    </View>
  );
}

function UndoRow({ document }: { document: Document }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const entry = useLastUndoEntry(document.id);
  const mutation = useUndoMutation(document);
  if (!entry || !isOnline) return null;
  const error = mutation.variables === entry && mutation.error;
  return (
    <StatusRow
      icon={error ? CircleAlert : Check}
      isAlert={!!error}
      message={error ? getErrorMessage(error) : t(`editor.operations.${entry.type}`)}
    >
      <TextButton
        label={t("editor.undo")}
        disabled={mutation.isPending}
        onPress={() => mutation.mutate(entry)}
      />
      <View style={styles.closeButton}>
        <IconButton
          icon={X}
          size={18}
          label={t("editor.bar.hide")}
          onPress={() => clearUndoStack(document.id)}
        />
      </View>
    </StatusRow>
  );
}

const styles = StyleSheet.create({
  closeButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
