import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import { nativeSharing } from "./sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function getSharedFilename() {
  return jest.mocked(shareAsync).mock.lastCall?.[0].split("/").at(-1);
}

beforeEach(() => {
  jest.mocked(shareAsync).mockClear();
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
});

it("shares a short text as a message", async () => {
  await nativeSharing.shareText("An arm.");

  expect(Share.share).toHaveBeenCalledWith({ message: "An arm." });
});

it("shares a text too long for an Android intent as a file", async () => {
  await nativeSharing.shareText("a".repeat(50_001));

  expect(getSharedFilename()).toBe("Wherein.txt");
});

it("keeps brackets out of a shared file's URI", async () => {
  const content = new Uint8Array();

  await nativeSharing.shareFile({ filename: "scan[1].pdf", mediaType: "application/pdf", content });

  expect(getSharedFilename()).toBe("scan_1_.pdf");
});
