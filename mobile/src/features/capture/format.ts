import type { Attachment } from "@/core/api/attachments";
import { i18n } from "@/core/i18n";
import { formatNumber } from "@/shared/format";
import { joinDetails } from "@/shared/text";

const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;

export function formatFileSize(byteCount: number): string {
  if (byteCount < MEGABYTE) return `${formatNumber(Math.ceil(byteCount / KILOBYTE))} KB`;
  return `${formatNumber(Math.round((10 * byteCount) / MEGABYTE) / 10)} MB`;
}

export function formatAttachmentDetails(attachment: Attachment): string {
  if (attachment.status !== "ready") return i18n.t(`capture.status.${attachment.status}`);
  return joinDetails(
    formatFileSize(attachment.sizeBytes),
    attachment.isDrawing
      ? i18n.t("capture.drawing")
      : i18n.t("common.characters", { count: attachment.characterCount }),
  );
}
