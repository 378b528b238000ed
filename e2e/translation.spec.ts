import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { buildTextFile, uploadFile } from "./support/attachments";
import { expect, test } from "./support/fixtures";
import { SAMPLE_SOURCE_TEXT, translateText } from "./support/translation";

async function selectLanguage(page: Page, side: "From" | "To", name: string): Promise<void> {
  await page.getByRole("button", { name: new RegExp(`^${side} `) }).click();
  await page.getByRole("radio", { name }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

async function openForm(page: Page, projectId: string): Promise<void> {
  await page.goto(`/tools/translation?projectId=${projectId}`);
  await selectLanguage(page, "From", "English");
  await selectLanguage(page, "To", "日本語");
}

async function editSegment(page: Page, name: RegExp, text: string): Promise<void> {
  await page.getByRole("button", { name }).click();
  await page.getByRole("textbox").fill(text);
  await page.getByRole("button", { name: "Done" }).click();
}

test("acceptance 6: 4,500 characters cost 3, and the same language blocks Run", async ({
  page,
  account,
}) => {
  await openForm(page, (await account.createProject()).id);

  await page.getByLabel("Text to translate").fill("Arms fold".repeat(500));

  await expect(page.getByRole("button", { name: "Run 3 credits" })).toBeEnabled();

  await selectLanguage(page, "To", "English");

  await expect(page.getByRole("button", { name: "Run 3 credits" })).toBeDisabled();
  await expect(page.getByText("Choose two different languages.")).toBeVisible();
});

test("the cost shown for text and an attachment is the cost charged", async ({ page, account }) => {
  const project = await account.createProject();
  await uploadFile(account, project.id, buildTextFile("The arm folds.\n".repeat(250)));
  await openForm(page, project.id);
  await page.getByLabel("Text to translate").fill(SAMPLE_SOURCE_TEXT);
  await page.getByRole("button", { name: /^Attachments/ }).click();
  await page.getByRole("checkbox", { name: /Lab notes/ }).check();
  await page.getByRole("button", { name: "Done" }).click();

  await page.getByRole("button", { name: "Run 3 credits" }).click();
  await page.getByRole("button", { name: "Start translating" }).click();

  await expect(page.getByRole("radio", { name: "Side by side" })).toBeVisible();
  expect(await account.getBalance()).toBe(2);
});

test("a translation is run, edited and exported", async ({ page, account }) => {
  await openForm(page, (await account.createProject()).id);
  await page.getByLabel("Text to translate").fill(SAMPLE_SOURCE_TEXT);
  await page.getByRole("button", { name: "Run 1 credit" }).click();
  await page.getByRole("button", { name: "Start translating" }).click();

  await editSegment(page, /^\[0015\]/, "スリーブ１２０はヒンジ１１０を囲む。");
  await expect(page.getByText("Numbers match")).toBeVisible();
  await page.getByRole("button", { name: "Export" }).click();
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: /^Text file/ }).click();

  expect(await readFile(await (await download).path(), "utf8")).toMatch(
    /【００１５】\s*スリーブ１２０はヒンジ１１０を囲む。/,
  );
});

test("an edit that changes a reference numeral is marked", async ({ page, account }) => {
  const run = await translateText(account, "ja");
  await page.goto(`/runs/${run.id}`);

  await editSegment(page, /^\[0015\]/, "スリーブ１２１はヒンジ１１０を覆う。");

  await expect(page.getByText("1 to check")).toBeVisible();
  await expect(page.getByText("“120” became “１２１”")).toBeVisible();
});
