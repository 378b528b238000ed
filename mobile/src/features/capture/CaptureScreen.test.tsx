import { ATTACHMENT } from "@testing/factories";
import { buildErrorResponse } from "@testing/mockApi";
import {
  advanceTime,
  pressButton,
  renderApp,
  setConnected,
  SHEET_ANIMATION_MS,
} from "@testing/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, type UploadResult, UploadType } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Linking } from "react-native";

import { nativeUploader } from "@/core/services/uploader";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

const CREATED_RESPONSE = { status: 201, body: JSON.stringify(ATTACHMENT), headers: {} };

const upload = jest.fn<Promise<UploadResult>, Parameters<File["upload"]>>();
const deleteTemporaryFile = jest.spyOn(nativeUploader, "deleteTemporaryFile").mockReturnValue();

function mockResult(nativeFunction: unknown, result: unknown) {
  (nativeFunction as jest.Mock).mockResolvedValue(result);
}

function mockDocument(overrides = {}) {
  const asset = { uri: "file:///cache/1.pdf", name: "명세서.pdf", size: 2048, ...overrides };
  mockResult(getDocumentAsync, { assets: [asset] });
}

function mockManipulator(width: number, height: number) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: "file:///cache/2.jpg", width, height });
  const context = {
    crop: jest.fn(),
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => ({ saveAsync, release: jest.fn() }),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { ...context, saveAsync };
}

function openCapture(routes = {}) {
  return renderApp("/projects/project-1/capture", {
    routes: {
      "GET /attachments/file-1/text": ATTACHMENT,
      "PATCH /attachments/file-1": (changes: object) => ({ ...ATTACHMENT, ...changes }),
      "DELETE /attachments/file-1": {},
      ...routes,
    },
  });
}

async function startPendingUpload(bytesSent: number) {
  let finishUpload = (_result: UploadResult) => {};
  upload.mockReturnValue(new Promise((resolve) => (finishUpload = resolve)));
  const { api } = await openCapture();
  await pressButton(/Pick a file/);
  const { signal, onProgress } = upload.mock.lastCall![1]!;
  act(() => onProgress!({ bytesSent, totalBytes: 100 }));
  return { api, signal, finishUpload };
}

beforeEach(() => {
  File.prototype.upload = upload.mockReset().mockResolvedValue(CREATED_RESPONSE);
  deleteTemporaryFile.mockClear();
  mockDocument();
});

describe("permissions", () => {
  it("links to Settings when the camera is denied", async () => {
    mockResult(ImagePicker.requestCameraPermissionsAsync, { granted: false });
    await openCapture();
    await pressButton(/Take a photo/);

    await pressButton("Open Settings");

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it("explains denied photo access", async () => {
    mockResult(ImagePicker.getMediaLibraryPermissionsAsync, { status: "denied" });
    await openCapture();

    await pressButton(/Choose from library/);

    expect(screen.getByText("Photo access is off")).toBeOnTheScreen();
  });
});

describe("images", () => {
  it("uploads a 48-megapixel HEIC photo as a JPEG of 300 dpi", async () => {
    const { resize, saveAsync } = mockManipulator(6000, 8000);
    mockResult(ImagePicker.requestCameraPermissionsAsync, { granted: true });
    mockResult(ImagePicker.launchCameraAsync, {
      assets: [{ uri: "file:///cache/1.heic", mimeType: "image/heic" }],
    });
    await openCapture();
    await pressButton(/Take a photo/);

    await pressButton("Use this picture");

    expect(resize).toHaveBeenCalledWith({ width: 2554 });
    expect(saveAsync).toHaveBeenLastCalledWith({ format: "jpeg", compress: 0.85 });
  });

  it("crops with a screen reader's adjust gesture", async () => {
    const { crop } = mockManipulator(1000, 2000);
    mockDocument({ name: "Hinge.png", mimeType: "image/png" });
    await openCapture();
    await pressButton(/Pick a file/);

    fireEvent(screen.getByLabelText("Top left corner"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });
    await pressButton("Use this picture");

    expect(crop).toHaveBeenCalledWith({ originX: 50, originY: 100, width: 950, height: 1900 });
  });
});

describe("upload", () => {
  it("sends the token, the original name and the language", async () => {
    await openCapture();

    await pressButton(/Pick a file/);

    expect(upload).toHaveBeenCalledWith(
      "http://api.test/projects/project-1/attachments",
      expect.objectContaining({
        uploadType: UploadType.MULTIPART,
        headers: { Authorization: "Bearer test-token" },
        parameters: { filename: "명세서.pdf", language: "en" },
      }),
    );
  });

  it("shows its progress", async () => {
    await startPendingUpload(62);

    expect(screen.getByText("62%")).toBeOnTheScreen();
  });

  it("aborts the transfer when cancelled", async () => {
    const { signal } = await startPendingUpload(62);

    await pressButton("Cancel upload");

    expect(signal?.aborted).toBe(true);
  });

  it("deletes a file that was cancelled after its last byte", async () => {
    const { api, finishUpload } = await startPendingUpload(100);
    await pressButton("Cancel upload");

    finishUpload(CREATED_RESPONSE);
    await advanceTime(0);

    expect(api.listRequestBodies("DELETE /attachments/file-1")).toHaveLength(1);
  });

  it("refuses a file over 20 MB without sending it", async () => {
    mockDocument({ size: 20 * 1024 * 1024 + 1 });
    await openCapture();

    await pressButton(/Pick a file/);

    expect(screen.getByRole("alert")).toHaveTextContent(/larger than 20 MB/);
    expect(upload).not.toHaveBeenCalled();
  });

  it("sends the same file again after a lost connection", async () => {
    upload.mockRejectedValueOnce(new Error("connection reset"));
    await openCapture();
    await pressButton(/Pick a file/);

    await pressButton("Try again");

    expect(screen.getByRole("heading", { name: "Check the text" })).toBeOnTheScreen();
  });

  it("is disabled offline", async () => {
    await openCapture();

    await setConnected(false);

    expect(screen.getByRole("button", { name: /Pick a file/ })).toBeDisabled();
  });
});

describe("review", () => {
  async function openReview(routes = {}) {
    const app = await openCapture(routes);
    await pressButton(/Pick a file/);
    fireEvent.changeText(screen.getByLabelText("Text we found"), "A hinge.");
    return app;
  }

  it("saves the corrected text when attaching", async () => {
    const { api } = await openReview();

    await pressButton("Attach to project");

    expect(api.listRequestBodies("PATCH /attachments/file-1")).toEqual([
      { extractedText: "A hinge." },
    ]);
  });

  it("keeps the correction when saving fails", async () => {
    await openReview({
      "PATCH /attachments/file-1": buildErrorResponse(503, "service_unavailable"),
    });

    await pressButton("Attach to project");

    expect(screen.getByRole("alert")).toHaveTextContent(/unavailable/);
    expect(screen.getByLabelText("Text we found")).toHaveDisplayValue("A hinge.");
  });

  it("deletes a discarded upload", async () => {
    const { api } = await openReview();
    await pressButton("Discard");
    const [confirmButton] = screen.getAllByRole("button", { name: "Discard" });
    fireEvent.press(confirmButton!);
    await advanceTime(SHEET_ANIMATION_MS);

    expect(api.listRequestBodies("DELETE /attachments/file-1")).toHaveLength(1);
  });

  it("deletes the temporary copy when the screen closes", async () => {
    await openReview();

    await pressButton("Attach to project");

    expect(deleteTemporaryFile).toHaveBeenCalledWith("file:///cache/1.pdf");
  });
});
