import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

export interface SharedFile {
  filename: string;
  mediaType: string;
  content: Uint8Array<ArrayBuffer>;
}

export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  deleteSharedFiles: () => void;
}

// An Android intent holds about 1 MB, and the chooser copies its text several times.
const MAX_ANDROID_TEXT_LENGTH = 50_000;
// expo-file-system leaves these unescaped in a file URI, which Android then fails to parse.
const UNESCAPED_URI_CHARACTERS = /[[\]^|]/g;

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, "exports");
}

/** The receiving app may read the file after the share sheet closes, so it stays until sign-out. */
async function shareFile({ filename, mediaType, content }: SharedFile): Promise<void> {
  const file = new File(getExportDirectory(), filename.replace(UNESCAPED_URI_CHARACTERS, "_"));
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: filename });
}

async function shareText(text: string): Promise<void> {
  if (Platform.OS === "android" && text.length > MAX_ANDROID_TEXT_LENGTH) {
    const content = new TextEncoder().encode(text);
    return shareFile({ filename: "Wherein.txt", mediaType: "text/plain", content });
  }
  await Share.share({ message: text });
}

export const nativeSharing: Sharing = {
  shareText,
  shareFile,
  deleteSharedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
