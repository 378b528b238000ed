import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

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

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, "exports");
}

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  // The receiving app may read the file after the share sheet closes, so it stays until sign-out.
  async shareFile({ filename, mediaType, content }) {
    const file = new File(getExportDirectory(), filename);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: filename });
  },
  deleteSharedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
