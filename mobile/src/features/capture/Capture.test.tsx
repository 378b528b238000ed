import { CREATED_AT } from "@testing/factories";
import { buildErrorResponse } from "@testing/mockApi";
import { advanceTime, renderApp, setConnected } from "@testing/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, type UploadResult, UploadType } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Linking } from "react-native";

import type { AttachmentWithText } from "@/core/api/attachments";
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

const CAPTURE_URL = "/projects/project-1/capture";
const ATTACHMENT_URL = "/projects/project-1/attachments/file-1";
const ATTACHMENT: AttachmentWithText = {
  id: "file-1",
  projectId: "project-1",
  filename: "명세서.pdf",
  kind: "pdf",
  mediaType: "application/pdf",
  sizeBytes: 2048,
  language: "en",
  status: "ready",
  failureCode: null,
  failureLimit: null,
  characterCount: 8,
  isDrawing: false,
  hasPreview: false,
  createdAt: CREATED_AT,
  extractedText: "A hlnge.",
};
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

function openScreen(url: string, routes = {}) {
  return renderApp(url, {
    routes: {
      "GET /attachments/file-1/text": ATTACHMENT,
      "PATCH /attachments/file-1": (changes: object) => ({ ...ATTACHMENT, ...changes }),
      "DELETE /attachments/file-1": {},
      ...routes,
    },
  });
}

/** Presses the topmost button with that name: a sheet's precedes the one in its screen's footer. */
async function pressButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole("button", { name }))[0]!);
  await advanceTime(300);
}

async function startPendingUpload(bytesSent: number) {
  let finishUpload = (_result: UploadResult) => {};
  upload.mockReturnValue(new Promise((resolve) => (finishUpload = resolve)));
  const { api } = await openScreen(CAPTURE_URL);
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
    await openScreen(CAPTURE_URL);
    await pressButton(/Take a photo/);

    await pressButton("Open Settings");

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it("explains denied photo access", async () => {
    mockResult(ImagePicker.getMediaLibraryPermissionsAsync, { status: "denied" });
    await openScreen(CAPTURE_URL);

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
    await openScreen(CAPTURE_URL);
    await pressButton(/Take a photo/);

    await pressButton("Use this picture");

    expect(resize).toHaveBeenCalledWith({ width: 2554 });
    expect(saveAsync).toHaveBeenLastCalledWith({ format: "jpeg", compress: 0.85 });
  });

  it("crops with a screen reader's adjust gesture", async () => {
    const { crop } = mockManipulator(1000, 2000);
    mockDocument({ name: "Hinge.png", mimeType: "image/png" });
    await openScreen(CAPTURE_URL);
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
    await openScreen(CAPTURE_URL);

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
    await openScreen(CAPTURE_URL);

    await pressButton(/Pick a file/);

    expect(screen.getByRole("alert")).toHaveTextContent(/larger than 20 MB/);
    expect(upload).not.toHaveBeenCalled();
  });

  it("sends the same file again after a lost connection", async () => {
    upload.mockRejectedValueOnce(new Error("connection reset"));
    await openScreen(CAPTURE_URL);
    await pressButton(/Pick a file/);

    await pressButton("Try again");

    expect(screen.getByRole("heading", { name: "Check the text" })).toBeOnTheScreen();
  });

  it("is disabled offline", async () => {
    await openScreen(CAPTURE_URL);

    await setConnected(false);

    expect(screen.getByRole("button", { name: /Pick a file/ })).toBeDisabled();
  });
});

describe("review", () => {
  async function openReview(routes = {}) {
    const app = await openScreen(CAPTURE_URL, routes);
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

    await pressButton("Discard");

    expect(api.listRequestBodies("DELETE /attachments/file-1")).toHaveLength(1);
  });

  it("deletes the temporary copy when the screen closes", async () => {
    await openReview();

    await pressButton("Attach to project");

    expect(deleteTemporaryFile).toHaveBeenCalledWith("file:///cache/1.pdf");
  });
});

describe("an attachment's screen", () => {
  it("keeps unsaved corrections when the app restarts", async () => {
    await openScreen(ATTACHMENT_URL);
    fireEvent.changeText(await screen.findByLabelText("Text we found"), "A hinge.");
    screen.unmount();

    await openScreen(ATTACHMENT_URL);

    expect(await screen.findByLabelText("Text we found")).toHaveDisplayValue("A hinge.");
  });

  it("reads the file again in the chosen language", async () => {
    const { api } = await openScreen(ATTACHMENT_URL, {
      "POST /attachments/file-1/retry": ATTACHMENT,
    });
    await pressButton("Read again in another language");
    fireEvent.press(screen.getByRole("radio", { name: "한국어" }));

    await pressButton("Read again");

    expect(api.listRequestBodies("POST /attachments/file-1/retry")).toEqual([{ language: "ko" }]);
  });

  it("names the limit that a failed file exceeded", async () => {
    const failure = { status: "failed", failureCode: "too_many_pages", failureLimit: 300 };

    await openScreen(ATTACHMENT_URL, {
      "GET /attachments/file-1/text": { ...ATTACHMENT, ...failure },
    });

    expect(await screen.findByText(/more than 300 pages/)).toBeOnTheScreen();
  });
});

it("drops a deleted attachment from a tool form's selection", async () => {
  const formUrl = "/tools/drafting?projectId=project-1";
  await openScreen(formUrl, { "GET /projects/project-1/attachments": { items: [ATTACHMENT] } });
  await pressButton(/^Attachments/);
  fireEvent.press(screen.getByRole("checkbox", { name: /명세서/ }));
  await screen.findByText("1 selected");
  screen.unmount();

  await openScreen(formUrl);

  expect(await screen.findByText("None")).toBeOnTheScreen();
});
