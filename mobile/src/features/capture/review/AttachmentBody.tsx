import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Attachment } from "@/core/api/attachments";
import { spacing } from "@/core/theme";
import {
  Button,
  Card,
  Column,
  DisabledReason,
  InlineError,
  ListRow,
  Notice,
  ScrollBody,
  SectionTitle,
  SelectableRow,
  Skeleton,
  Text,
  useOfflineReason,
  useSheet,
} from "@/shared/components";

import { useRetryAttachmentMutation, useUpdateAttachmentMutation } from "../hooks";
import { AttachmentPreview } from "./AttachmentPreview";
import { RetrySheet } from "./RetrySheet";
import { TextEditor } from "./TextEditor";
import type { Corrections } from "./useCorrections";

interface AttachmentBodyProps {
  attachment: Attachment;
  corrections: Corrections;
}

export function AttachmentBody({ attachment, corrections }: AttachmentBodyProps): ReactNode {
  const { t } = useTranslation();
  const retrySheet = useSheet();
  const { kind, status } = attachment;
  const mayNeedOcr = kind === "image" || kind === "pdf";
  return (
    <ScrollBody>
      <AttachmentPreview attachment={attachment} />
      {status === "processing" && <ProcessingSection />}
      {status === "failed" && <FailureNotice attachment={attachment} />}
      {status === "ready" && (
        <>
          <TextEditor attachment={attachment} corrections={corrections} />
          {kind === "image" && <DrawingCheckbox attachment={attachment} />}
          {mayNeedOcr && (
            <ListRow title={t("capture.retry.open")} hasChevron onPress={retrySheet.open} />
          )}
        </>
      )}
      <RetrySheet
        controller={retrySheet}
        attachment={attachment}
        onStarted={corrections.discardChanges}
      />
    </ScrollBody>
  );
}

function ProcessingSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t("capture.status.processing")} />
      <Column gap="sm">
        <Card style={{ paddingVertical: 0 }}>
          <Skeleton shape="paragraphs" count={2} />
        </Card>
        <Text variant="caption" color="textMuted">
          {t("capture.processingHint")}
        </Text>
      </Column>
    </>
  );
}

function FailureNotice({ attachment }: { attachment: Attachment }): ReactNode {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const retry = useRetryAttachmentMutation(attachment.id);
  const code = attachment.failureCode ?? "extraction_interrupted";
  return (
    <Column style={{ marginTop: spacing.page }}>
      <Notice
        icon={CircleAlert}
        tone="accent"
        title={t("capture.status.failed")}
        message={t(`capture.errors.${code}`, { limit: attachment.failureLimit })}
      >
        <Button
          variant="secondary"
          isCompact
          label={t("common.retry")}
          disabled={!!offlineReason}
          isLoading={retry.isPending}
          onPress={() => retry.mutate({})}
        />
        <InlineError error={retry.error} />
        <DisabledReason reason={offlineReason} />
      </Notice>
    </Column>
  );
}

function DrawingCheckbox({ attachment }: { attachment: Attachment }): ReactNode {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const update = useUpdateAttachmentMutation(attachment.id);
  const isDrawing = update.isPending ? !!update.variables.isDrawing : attachment.isDrawing;
  return (
    <>
      <SelectableRow
        shape="checkbox"
        label={t("capture.useAsDrawing")}
        description={offlineReason ?? t("capture.useAsDrawingHint")}
        isSelected={isDrawing}
        disabled={!!offlineReason || update.isPending}
        onPress={() => update.mutate({ isDrawing: !isDrawing })}
      />
      <InlineError error={update.error} />
    </>
  );
}
