import { type Browser, expect, type Page } from "@playwright/test";

import type { Account, Schemas } from "./account";

type Attachment = Schemas["AttachmentWithText"];

export const OCR_TIMEOUT_MS = 120_000;

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function buildTextFile(text: string, name = "Lab notes.txt"): TestFile {
  return { name, mimeType: "text/plain", buffer: Buffer.from(text) };
}

/** Prints `html` to a PDF or to a 900 × 600 PNG, according to the extension of `name`. */
export async function renderFile(browser: Browser, name: string, html: string): Promise<TestFile> {
  const page = await browser.newPage({
    viewport: { width: 900, height: 600 },
    colorScheme: "light",
  });
  await page.setContent(
    `<body style="margin: 48px; background: white; font: 30px/1.6 sans-serif">${html}</body>`,
  );
  const isPdf = name.endsWith(".pdf");
  const buffer = await (isPdf ? page.pdf() : page.screenshot());
  await page.close();
  return { name, mimeType: isPdf ? "application/pdf" : "image/png", buffer };
}

export async function chooseFile(page: Page, sourceName: string, file: TestFile): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: sourceName }).click();
  await (await chooser).setFiles(file);
}

/** Uploads through the API, and resolves once extraction has finished. */
export async function uploadFile(
  account: Account,
  projectId: string,
  file: TestFile,
): Promise<Attachment> {
  const path = `/projects/${projectId}/attachments`;
  const { id } = await (await account.api.post(path, { multipart: { file } })).json();
  const getAttachment = (): Promise<Attachment> => account.getJson(`/attachments/${id}/text`);
  await expect.poll(async () => (await getAttachment()).status).not.toBe("processing");
  return getAttachment();
}
