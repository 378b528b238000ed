import type { Sharing } from "@/core/services/sharing";

function downloadBlob(blob: Blob, filename: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = filename;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads what a phone would offer in its share sheet. */
export const browserSharing: Sharing = {
  shareText: async (text) => downloadBlob(new Blob([text]), "Wherein.txt"),
  shareFile: async ({ content, mediaType, filename }) =>
    downloadBlob(new Blob([content], { type: mediaType }), filename),
  deleteSharedFiles: () => {},
};
