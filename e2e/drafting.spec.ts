import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { appendParagraphs, extendDraft, getDraft, setClaimTexts } from "./support/drafts";
import { expect, test } from "./support/fixtures";

const RUN_BUTTON_NAME = "Run 20 credits";

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

async function selectTab(page: Page, name: string) {
  await page.getByRole("tab", { name }).click();
}

async function startDrafting(page: Page) {
  await getButton(page, RUN_BUTTON_NAME).click();
  await getButton(page, "Start drafting").click();
}

test("drafts 12 claims, a background and a detailed description for 20 credits", async ({
  page,
  account,
  sample,
}) => {
  await account.grantCredits(25);
  await page.goto("/");
  await getButton(page, /Draft a patent/).click();
  await getButton(page, /Choose a project/).click();
  await getButton(page, "New project").click();
  await page.getByLabel("Title").fill("Foldable drone arm");
  await getButton(page, "Create project").click();
  await expect(getButton(page, /^Project.*Foldable drone arm/)).toBeVisible();
  await page.getByLabel("Describe the invention").fill(sample.description);

  await startDrafting(page);

  await expect(page.getByText(/^12 claims, 2 independent/)).toBeVisible();
  await expect(getButton(page, /^Claim \d+ /)).toHaveCount(12);
  await expect(getButton(page, /^Claim 1 /)).toContainText("A folding arm");
  await selectTab(page, "Background");
  await expect(page.getByRole("heading", { name: "BACKGROUND OF THE INVENTION" })).toBeVisible();
  await selectTab(page, "Description");
  await expect(page.getByRole("heading", { name: "DETAILED DESCRIPTION" })).toBeVisible();
  await expect(page.getByText("sleeve 120").first()).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getButton(page, "Balance: 10 credits")).toBeVisible();
});

test("acceptance 4: a balance of 5 refuses drafting and offers Plans", async ({
  page,
  account,
  sample,
}) => {
  const project = await account.createProject(sample.title, sample.description);
  await page.goto(`/tools/drafting?projectId=${project.id}`);

  await getButton(page, RUN_BUTTON_NAME).click();

  await expect(page.getByRole("heading", { name: "You need 15 more credits" })).toBeVisible();
  await getButton(page, "See plans").click();
  await expect(page).toHaveURL(/\/plans/);
  expect(await account.getJson(`/projects/${project.id}`)).toMatchObject({ runCount: 0 });
  expect(await account.getBalance()).toBe(5);
});

test("acceptance 5: a failed draft refunds its credits", async ({ page, account, sample }) => {
  const project = await account.createProject(sample.title, sample.description);
  await account.grantCredits(25);
  await account.setModelMode("error");
  await page.goto(`/tools/drafting?projectId=${project.id}`);

  await startDrafting(page);

  await expect(page.getByText("Credits refunded")).toBeVisible();
  expect(await account.getJson("/credits")).toMatchObject({
    balance: 30,
    ledger: expect.arrayContaining([expect.objectContaining({ reason: "refund", delta: 20 })]),
  });
});

test("acceptance 11: offline, an earlier run opens and Run is disabled", async ({
  page,
  account,
  sample,
  setOffline,
}) => {
  const run = await account.finishRun(sample.draftingInput);
  await page.goto("/");
  await getButton(page, /Foldable drone arm/).click();
  await getButton(page, /Patent draft/).click();
  await expect(getButton(page, /^Claim 1 /)).toBeVisible();
  await getButton(page, "Back").click();
  await setOffline(true);

  await getButton(page, /Patent draft/).click();

  await expect(page).toHaveURL(`/runs/${run.id}`);
  await expect(getButton(page, /^Claim 1 /)).toContainText("A folding arm");
  await getButton(page, "More actions").click();
  await expect(getButton(page, /^Run again/)).toBeDisabled();
});

test("acceptance 11: a cold start without the API shows an earlier run and disables Run", async ({
  page,
  account,
  sample,
  setOffline,
}) => {
  const run = await account.finishRun(sample.draftingInput);
  await page.goto(`/runs/${run.id}`);
  await expect(getButton(page, /^Claim 1 /)).toBeVisible();
  await setOffline(true);

  await page.reload();

  await expect(page.getByRole("alert").getByText(/You’re offline/)).toBeVisible();
  await selectTab(page, "Description");
  await expect(page.getByText("sleeve 120").first()).toBeVisible();
  await page.goto("/tools/drafting");
  await expect(getButton(page, RUN_BUTTON_NAME)).toBeDisabled();
});

test("Go to text expands the tree and highlights the claim", async ({ page, account, sample }) => {
  const run = await account.finishRun(sample.draftingInput);
  await page.goto(`/runs/${run.id}`);
  await getButton(page, "Dependents of claim 1").click();
  await selectTab(page, "Checks");

  await getButton(page, "Go to text").first().click();

  await expect(page.getByTestId("highlight")).toBeInViewport();
  await expect(getButton(page, /^Claim 4 .*Hall sensor/)).toBeInViewport({ ratio: 1 });
});

test("Go to text reaches the last paragraph of 15,000 words", async ({ page, account, sample }) => {
  const text = "The boom weighs 417 grams.";
  const run = await account.finishRun(sample.draftingInput);
  await extendDraft(account, run, 15_000);
  await appendParagraphs(account, run, [text]);
  await page.goto(`/runs/${run.id}`);
  await selectTab(page, "Checks");

  await getButton(page, "Go to text").last().click();

  await expect(page.getByTestId("highlight")).toBeInViewport();
  // The rows above the target are unmounted when the highlight ends, which must not move it.
  await expect(page.getByTestId("highlight")).toBeHidden();
  await expect(page.getByText(text)).toBeInViewport({ ratio: 1 });
});

test("a tab keeps its scroll position", async ({ page, account, sample }) => {
  const run = await account.finishRun(sample.draftingInput);
  await page.goto(`/runs/${run.id}`);
  await selectTab(page, "Description");
  await getButton(page, "Contents").click();
  await page.getByRole("dialog").getByText("[0022]").click();
  await expect(page.getByTestId("highlight")).toBeInViewport();
  await selectTab(page, "Claims");
  await expect(getButton(page, /^Claim 1 /)).toBeInViewport();

  await selectTab(page, "Description");

  await expect(page.getByText("[0022]")).toBeInViewport();
});

test("a dismissed finding stays dismissed after a restart", async ({ page, account, sample }) => {
  const run = await account.finishRun(sample.draftingInput);
  await page.goto(`/runs/${run.id}`);
  await selectTab(page, "Checks 2");

  await getButton(page, "Dismiss").first().click();

  await expect(getButton(page, "Dismissed (1)")).toBeVisible();
  await page.reload();
  await expect(page.getByRole("tab", { name: "Checks 1" })).toBeVisible();
});

test("an answer joins the description of the next draft", async ({ page, account, sample }) => {
  const answer = "The tapered bore has a half angle of 3 degrees.";
  const project = await account.createProject(sample.title, sample.description);
  const run = await account.finishRun(sample.draftingInput, { projectId: project.id });
  const [question] = (await getDraft(account, run)).body.questions;
  await page.goto(`/runs/${run.id}`);
  await selectTab(page, "Checks");
  await page.getByText(question).click();
  await page.getByLabel("Your answer").fill(answer);

  await getButton(page, "Add to the project").click();

  await getButton(page, "Start a new draft").click();
  await expect(page.getByLabel("Describe the invention")).toHaveValue(
    `${sample.description}\n\n${answer}`,
  );
});

test("copies the edited draft with its disclaimer", async ({ page, account, sample }) => {
  const text = "The folding arm of claim 1, wherein the sleeve is titanium.";
  const run = await account.finishRun(sample.draftingInput);
  await setClaimTexts(account, run, { 8: text });
  await page.goto(`/runs/${run.id}`);
  await expect(page.getByText(text)).toBeVisible();

  await getButton(page, "Copy").click();

  await expect(getButton(page, "Copied")).toBeVisible();
  const clipboardText = await page.evaluate(() => navigator.clipboard.readText());
  expect(clipboardText).toContain(`8. ${text}`);
  expect(clipboardText).toContain("not legal advice");
});

test("exports a Word file that is named after the draft", async ({ page, account, sample }) => {
  const run = await account.finishRun(sample.draftingInput);
  const { title } = (await getDraft(account, run)).body;
  await page.goto(`/runs/${run.id}`);
  await getButton(page, "Export").click();

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, /^Word file/).click(),
  ]);

  expect(download.suggestedFilename()).toBe(`${title.text} - Patent draft.docx`);
  expect(await readFile(await download.path(), "latin1")).toContain("word/document.xml");
});
