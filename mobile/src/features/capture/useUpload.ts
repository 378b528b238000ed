import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { ApiError } from "@/core/api";
import { type Attachment, uploadAttachment } from "@/core/api/attachments";
import { useClientConfig } from "@/core/config/clientConfig";
import { useLanguage } from "@/core/i18n";
import { useServices } from "@/core/services";

import { MEGABYTE } from "./format";
import { cacheAttachment, useDeleteAttachmentMutation } from "./hooks";
import type { LocalFile } from "./pickers";

export interface Upload {
  /** The file that is being sent, or whose upload failed. */
  file: LocalFile | undefined;
  /** From 0 to 1. */
  progress: number;
  isPending: boolean;
  error: Error | null;
  attachment: Attachment | undefined;
  start: (file: LocalFile) => void;
  /** Cancels a pending upload and clears the state. A finished upload stays attached. */
  reset: () => void;
}

interface Transfer {
  controller: AbortController;
  isSent: boolean;
  isCancelled: boolean;
}

function cancelTransfer(transfer: Transfer | null): void {
  if (!transfer) return;
  transfer.isCancelled = true;
  // The server keeps a file that it received in full. Its response has the ID to delete.
  if (!transfer.isSent) transfer.controller.abort();
}

export function useUpload(projectId: string): Upload {
  const { uploader } = useServices();
  const language = useLanguage();
  const { maxAttachmentBytes } = useClientConfig().limits;
  const deleteAttachment = useDeleteAttachmentMutation();
  const [progress, setProgress] = useState(0);
  const currentTransfer = useRef<Transfer | null>(null);
  useEffect(() => () => cancelTransfer(currentTransfer.current), []);

  async function sendFile({ uri, filename, sizeBytes = 0 }: LocalFile): Promise<Attachment> {
    if (sizeBytes > maxAttachmentBytes) {
      const message = `sizeBytes must be at most ${maxAttachmentBytes}, got ${sizeBytes}`;
      throw new ApiError(413, "file_too_large", message, { limit: maxAttachmentBytes / MEGABYTE });
    }
    const transfer = { controller: new AbortController(), isSent: false, isCancelled: false };
    currentTransfer.current = transfer;
    setProgress(0);
    const attachment = await uploadAttachment(uploader, projectId, {
      fileUri: uri,
      fields: { filename, language },
      signal: transfer.controller.signal,
      onProgress: (fraction) => {
        transfer.isSent = fraction >= 1;
        if (!transfer.isCancelled) setProgress(fraction);
      },
    });
    if (transfer.isCancelled) deleteAttachment.mutate(attachment);
    else cacheAttachment(attachment);
    return attachment;
  }

  const mutation = useMutation({ mutationFn: sendFile });
  return {
    file: mutation.variables,
    progress,
    isPending: mutation.isPending,
    error: mutation.error,
    attachment: mutation.data,
    start: mutation.mutate,
    reset: () => {
      cancelTransfer(currentTransfer.current);
      mutation.reset();
    },
  };
}
