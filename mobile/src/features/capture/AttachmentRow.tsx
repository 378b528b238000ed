import { router } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import ImageIcon from "lucide-react-native/icons/image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Attachment } from "@/core/api/attachments";
import { routes } from "@/core/navigation";
import { useIsOnline } from "@/core/network";
import { spacing } from "@/core/theme";
import { ListRow, TextButton } from "@/shared/components";
import { getErrorMessage } from "@/shared/errorMessage";

import { formatAttachmentDetails } from "./format";
import { useRetryAttachmentMutation } from "./hooks";
import { IconTile } from "./IconTile";

export function AttachmentIcon({ attachment }: { attachment: Attachment }): ReactNode {
  const icon = attachment.kind === "image" ? ImageIcon : FileText;
  return <IconTile icon={icon} isBusy={attachment.status === "processing"} />;
}

export function AttachmentRow({ attachment }: { attachment: Attachment }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retry = useRetryAttachmentMutation(attachment.id);
  const { id, projectId, filename } = attachment;
  const hasFailed = attachment.status === "failed";
  const retryButton = (
    <TextButton
      label={t("capture.retry.label")}
      aria-label={t("capture.retry.file", { filename })}
      disabled={!isOnline || retry.isPending}
      onPress={() => retry.mutate({})}
      style={{ justifyContent: "flex-end", marginLeft: spacing.sm }}
    />
  );
  return (
    <ListRow
      title={filename}
      subtitle={
        hasFailed && retry.error
          ? getErrorMessage(retry.error)
          : formatAttachmentDetails(attachment)
      }
      subtitleColor={hasFailed ? "accent" : "textMuted"}
      leading={<AttachmentIcon attachment={attachment} />}
      action={hasFailed && retryButton}
      hasChevron={!hasFailed}
      onPress={() => router.push(routes.attachment(projectId, id))}
    />
  );
}
