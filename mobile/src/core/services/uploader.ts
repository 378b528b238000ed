import { File, Paths, UploadType } from "expo-file-system";
import { getMediaLibraryPermissionsAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { Linking } from "react-native";

export type PhotoSource = "camera" | "library";

export interface UploadRequest {
  fileUri: string;
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** The device's side of an upload: access to the source, the transfer and the temporary copy. */
export interface Uploader {
  requestAccess: (source: PhotoSource) => Promise<boolean>;
  openSettings: () => Promise<void>;
  /** Posts a multipart form with the file in `file`. Rejects only when no response arrives. */
  uploadFile: (request: UploadRequest) => Promise<{ status: number; body: string }>;
  deleteTemporaryFile: (fileUri: string) => void;
}

export const nativeUploader: Uploader = {
  async requestAccess(source) {
    if (source === "camera") return (await requestCameraPermissionsAsync()).granted;
    // The system picker shares only the chosen photo, so the app never asks for the whole library.
    return (await getMediaLibraryPermissionsAsync()).status !== "denied";
  },
  openSettings: () => Linking.openSettings(),
  uploadFile: ({ fileUri, url, headers, fields, signal, onProgress }) =>
    new File(fileUri).upload(url, {
      uploadType: UploadType.MULTIPART,
      // A background session on iOS waits for days instead of reporting a lost connection.
      sessionType: "foreground",
      fieldName: "file",
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
  deleteTemporaryFile(fileUri) {
    const file = new File(fileUri);
    // A file outside the cache directory would be the user's original.
    if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
  },
};
