import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Attachment } from "@/core/api/attachments";
import { navigateBack } from "@/core/navigation";
import {
  Button,
  DisabledReason,
  InlineError,
  NavigationBar,
  Row,
  Screen,
  useOfflineReason,
  useSheet,
} from "@/shared/components";

import { useAttachmentQuery } from "../hooks";
import { useHardwareBack } from "../useHardwareBack";
import { AttachmentBody } from "./AttachmentBody";
import { DeleteAttachmentSheet } from "./DeleteAttachmentSheet";
import { useCorrections } from "./useCorrections";

interface ReviewStepProps {
  uploadedAttachment: Attachment;
  onDiscarded: () => void;
}

/** The upload already belongs to the project, so attaching it only saves the corrections. */
export function ReviewStep({ uploadedAttachment, onDiscarded }: ReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const query = useAttachmentQuery(uploadedAttachment.projectId, uploadedAttachment.id);
  const attachment = query.data ?? { ...uploadedAttachment, extractedText: null };
  const corrections = useCorrections(attachment);
  const discardSheet = useSheet();
  // Offline, nothing can be discarded or saved; the corrections stay in device storage.
  const handleBack = offlineReason ? navigateBack : discardSheet.open;
  useHardwareBack(handleBack);

  const footer = (
    <>
      <InlineError error={corrections.error ?? query.error} />
      <DisabledReason reason={offlineReason} />
      <Row gap="sm" align="stretch">
        <Button
          variant="secondary"
          label={t("capture.discard.label")}
          disabled={!!offlineReason}
          onPress={discardSheet.open}
        />
        <Button
          label={t(`capture.attach.${attachment.status}`)}
          disabled={!!offlineReason}
          isLoading={corrections.isSaving}
          onPress={() => corrections.saveChanges(navigateBack)}
          style={{ flex: 1 }}
        />
      </Row>
    </>
  );
  return (
    <Screen
      header={<NavigationBar title={t("capture.review")} onBack={handleBack} />}
      footer={footer}
    >
      <AttachmentBody attachment={attachment} corrections={corrections} />
      <DeleteAttachmentSheet
        controller={discardSheet}
        action="discard"
        attachment={attachment}
        corrections={corrections}
        onDeleted={onDiscarded}
      />
    </Screen>
  );
}
