import { getDocumentAsync } from "expo-document-picker";
import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";

import { i18n } from "@/core/i18n";
import type { PhotoSource } from "@/core/services/uploader";

export type FileSource = PhotoSource | "file";

export interface LocalFile {
  uri: string;
  filename: string;
  mediaType?: string;
  sizeBytes?: number;
}

const DOCUMENT_TYPES = [
  "application/pdf",
  "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
  // Selectable so that the server's refusal can explain how to convert it.
  "application/msword",
  "text/plain",
  "image/jpeg",
  "image/png",
  "image/heic",
  "image/heif",
];

/** Such as "Photo 2027-01-08 09.41.05.jpg", in local time. */
function createPhotoFilename(): string {
  const now = new Date();
  const localTime = new Date(now.getTime() - now.getTimezoneOffset() * 60_000);
  const timestamp = localTime.toISOString().slice(0, 19).replace("T", " ").replaceAll(":", ".");
  return `${i18n.t("capture.photo")} ${timestamp}.jpg`;
}

async function pickPhoto(source: PhotoSource): Promise<LocalFile | null> {
  const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  // `allowsEditing` stays off because iOS crops only to a square. Compression follows our crop.
  const asset = (await launchPicker({ mediaTypes: "images", quality: 1 })).assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    filename: source === "library" && asset.fileName ? asset.fileName : createPhotoFilename(),
    mediaType: asset.mimeType ?? "image/jpeg",
  };
}

async function pickDocument(): Promise<LocalFile | null> {
  const asset = (await getDocumentAsync({ type: DOCUMENT_TYPES })).assets?.[0];
  if (!asset) return null;
  return { uri: asset.uri, filename: asset.name, mediaType: asset.mimeType, sizeBytes: asset.size };
}

/** Resolves to a temporary copy of the file, or to null when the user cancels. */
export function pickFile(source: FileSource): Promise<LocalFile | null> {
  return source === "file" ? pickDocument() : pickPhoto(source);
}
