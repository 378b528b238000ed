import type { Page } from "@playwright/test";

import { CLAIM_TEXTS } from "./support/claimTexts";
import { expect, test } from "./support/fixtures";

async function startExam(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Run 10 credits" }).click();
  await page.getByRole("button", { name: "Start the exam" }).click();
}

test("shows the claim count and findings before any credit is spent", async ({ page, account }) => {
  await page.goto("/tools/mock-exam");

  await page.getByLabel("Your draft").fill(CLAIM_TEXTS.en);

  await expect(page.getByText("3 claims found")).toBeVisible();
  await expect(page.getByText("the spring", { exact: true })).toBeVisible();
  expect(await account.getBalance()).toBe(5);
});

test("examines a Japanese attachment under its own office's statutes", async ({
  page,
  account,
}) => {
  const project = await account.createProject();
  const file = { name: "claims.txt", mimeType: "text/plain", buffer: Buffer.from(CLAIM_TEXTS.ja) };
  await account.api.post(`/projects/${project.id}/attachments`, {
    multipart: { file, language: "ja" },
  });
  await account.grantCredits(10);
  await page.goto(`/tools/mock-exam?projectId=${project.id}`);

  await page.getByRole("radio", { name: "Attachment" }).click();
  await page.getByRole("button", { name: /^Attachments/ }).click();
  await page.getByRole("checkbox", { name: "claims.txt" }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await startExam(page);

  await expect(page.getByText("Patent Act 29(2)")).toBeVisible();
  await expect(page.getByText("Clarity · Claim 3 · Automatic check")).toBeVisible();
});

test("opens an objected claim of a draft in the editor", async ({ page, account, sample }) => {
  const draftRun = await account.finishRun(sample.draftingInput);
  await account.grantCredits(10);
  await page.goto(`/tools/mock-exam?projectId=${draftRun.projectId}`);
  await startExam(page);

  await page.getByRole("button", { name: "Edit claim 2" }).click();

  await expect(page.getByRole("textbox", { name: "Claim 2" })).toHaveValue(
    /^The folding arm of claim 1/,
  );
});
