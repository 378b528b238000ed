import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Attachment } from "@/core/api/attachments";
import { ConfirmSheet, type SheetController } from "@/shared/components";

import { evictAttachment, useDeleteAttachmentMutation } from "../hooks";
import type { Corrections } from "./useCorrections";

interface DeleteAttachmentSheetProps {
  controller: SheetController;
  /** Selects the wording: a new upload is discarded, an attached file is deleted. */
  action: "discard" | "delete";
  attachment: Attachment;
  corrections: Corrections;
  onDeleted: () => void;
}

export function DeleteAttachmentSheet({
  controller,
  action,
  attachment,
  corrections,
  onDeleted,
}: DeleteAttachmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeleteAttachmentMutation();

  function finishDeletion(): void {
    corrections.discardChanges();
    onDeleted();
    evictAttachment(attachment);
  }

  return (
    <ConfirmSheet
      controller={controller}
      title={t(`capture.${action}.title`)}
      message={t(`capture.${action}.message`, { filename: attachment.filename })}
      confirmLabel={t(`capture.${action}.label`)}
      isDestructive
      isPending={deletion.isPending}
      error={deletion.error}
      onConfirm={() =>
        deletion.mutate(attachment, { onSuccess: () => controller.closeThen(finishDeletion) })
      }
    />
  );
}
