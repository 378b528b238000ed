import CircleAlert from "lucide-react-native/icons/circle-alert";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ApiError } from "@/core/api";
import type { Document } from "@/core/api/documents";
import { TextButton, useSheet } from "@/shared/components";
import { getErrorMessage } from "@/shared/errorMessage";

import { findBlock, listClaimIds } from "../blocks";
import { ConflictSheet } from "../sync/ConflictSheet";
import type { SaveStatus } from "../sync/hooks";
import {
  isConflict,
  isForDeletedDocument,
  type PendingEdit,
  type TextEdit,
} from "../sync/pendingEdit";
import { StatusRow } from "../sync/StatusRow";

interface EditorNoticeProps {
  document: Document;
  /** What the input holds. */
  edit: TextEdit;
  pendingEdit: PendingEdit | undefined;
  status: SaveStatus;
  onReload: () => void;
}

/** Reports why the text is not saved, or that another device changed the document. */
export function EditorNotice(props: EditorNoticeProps): ReactNode {
  const { t } = useTranslation();
  const conflictSheet = useSheet();
  const { document, pendingEdit, onReload } = props;
  const conflict = pendingEdit && isConflict(pendingEdit) ? pendingEdit : undefined;
  return (
    <View aria-live="polite" style={{ marginTop: -1 }}>
      {conflict ? (
        <StatusRow icon={CircleAlert} isAlert message={t("editor.notice.conflict")}>
          <TextButton label={t("editor.conflict.review")} onPress={conflictSheet.open} />
        </StatusRow>
      ) : (
        <SyncNotice {...props} />
      )}
      <ConflictSheet
        controller={conflictSheet}
        document={document}
        edit={conflict}
        onResolved={onReload}
      />
    </View>
  );
}

function SyncNotice({
  document,
  edit,
  pendingEdit,
  status,
  onReload,
}: EditorNoticeProps): ReactNode {
  const { t } = useTranslation();
  if (pendingEdit?.refusal) {
    const { status: httpStatus, code, params } = pendingEdit.refusal;
    const message = isForDeletedDocument(pendingEdit)
      ? t("editor.notice.documentDeleted")
      : getErrorMessage(new ApiError(httpStatus, code, code, params));
    return <StatusRow icon={CircleAlert} isAlert message={message} />;
  }
  if (status === "notStored") {
    return <StatusRow icon={CircleAlert} isAlert message={t("editor.bar.notStored")} />;
  }

  const isRenumbered = listClaimIds(document).join() !== edit.baseClaimIds.join();
  const isChanged = !pendingEdit && findBlock(document, edit.blockId)?.text !== edit.text;
  if (!isRenumbered && !isChanged) return null;
  return (
    <StatusRow
      icon={RefreshCw}
      message={t(isRenumbered ? "editor.notice.renumbered" : "editor.notice.changed")}
    >
      <TextButton label={t("editor.notice.reload")} disabled={!!pendingEdit} onPress={onReload} />
    </StatusRow>
  );
}
