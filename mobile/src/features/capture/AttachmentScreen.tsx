import { useLocalSearchParams } from "expo-router";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/core/api";
import type { Attachment, AttachmentWithText } from "@/core/api/attachments";
import { navigateBack } from "@/core/navigation";
import { useIsOnline } from "@/core/network";
import {
  Button,
  DisabledReason,
  IconButton,
  InlineError,
  NavigationBar,
  QueryFallback,
  Row,
  Screen,
  Skeleton,
  useOfflineReason,
  useSheet,
} from "@/shared/components";

import { useAttachmentQuery, useShareAttachmentMutation } from "./hooks";
import { AttachmentBody } from "./review/AttachmentBody";
import { DeleteAttachmentSheet } from "./review/DeleteAttachmentSheet";
import { type Corrections, useCorrections } from "./review/useCorrections";

export function AttachmentScreen(): ReactNode {
  const params = useLocalSearchParams<{ projectId: string; attachmentId: string }>();
  const query = useAttachmentQuery(params.projectId, params.attachmentId);
  if (query.data && !hasErrorCode(query.error, "not_found")) {
    return <AttachmentDetail key={query.data.id} attachment={query.data} />;
  }
  return (
    <Screen header={<NavigationBar />}>
      <QueryFallback query={query} skeleton={<Skeleton shape="paragraphs" />} />
    </Screen>
  );
}

function AttachmentDetail({ attachment }: { attachment: AttachmentWithText }): ReactNode {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const corrections = useCorrections(attachment);
  const deleteSheet = useSheet();
  const deleteButton = (
    <IconButton
      icon={Trash}
      label={t("capture.delete.label")}
      disabled={!!offlineReason}
      onPress={deleteSheet.open}
    />
  );
  const footer = (
    <>
      <DisabledReason reason={offlineReason} />
      {corrections.hasChanges ? (
        <SaveButtons corrections={corrections} />
      ) : (
        <ShareButton attachment={attachment} />
      )}
    </>
  );
  return (
    <Screen
      header={<NavigationBar title={attachment.filename} trailing={deleteButton} />}
      footer={footer}
    >
      <AttachmentBody attachment={attachment} corrections={corrections} />
      <DeleteAttachmentSheet
        controller={deleteSheet}
        action="delete"
        attachment={attachment}
        corrections={corrections}
        onDeleted={navigateBack}
      />
    </Screen>
  );
}

function SaveButtons({ corrections }: { corrections: Corrections }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      <InlineError error={corrections.error} />
      <Row gap="sm" align="stretch">
        <Button
          variant="secondary"
          label={t("capture.text.revert")}
          onPress={corrections.discardChanges}
        />
        <Button
          label={t("capture.text.save")}
          disabled={!isOnline}
          isLoading={corrections.isSaving}
          onPress={() => corrections.saveChanges(navigateBack)}
          style={{ flex: 1 }}
        />
      </Row>
    </>
  );
}

function ShareButton({ attachment }: { attachment: Attachment }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const share = useShareAttachmentMutation(attachment);
  return (
    <>
      <InlineError error={share.error} />
      <Button
        variant="secondary"
        icon={Share}
        label={t("capture.shareFile")}
        disabled={!isOnline}
        isLoading={share.isPending}
        onPress={share.mutate}
      />
    </>
  );
}
