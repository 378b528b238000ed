import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import type { Schemas } from "../support/account";
import { RemoteDraft } from "../support/remoteDraft";
import { expect, test as base } from "../support/screenshots";

const test = base.extend<{ draft: RemoteDraft }>({
  draft: async ({ account, sample }, provide) =>
    provide(new RemoteDraft(account, await account.finishRun(sample.draftingInput))),
});

async function openClaimSheet(page: Page, t: TFunction, number: number): Promise<void> {
  const label = t("editor.blocks.claim", { number });
  await expect(page.getByRole("dialog")).toBeHidden();
  await page.getByRole("button", { name: new RegExp(`^${label} .{20}`) }).click();
  await expect(page.getByRole("heading", { name: label })).toBeVisible();
}

async function pressSheetButton(page: Page, name: string): Promise<void> {
  await page.getByRole("dialog").getByRole("button", { name }).first().click();
}

test("claim sheet, rewrite, deletion and changes @main", async ({
  page,
  t,
  draft,
  captureScreen,
}) => {
  await page.goto(draft.runPath);
  await openClaimSheet(page, t, 2);
  await captureScreen("editor-claim-sheet");

  await pressSheetButton(page, t("editor.actions.rewrite"));
  await page.getByRole("radio", { name: t("editor.rewrite.actions.narrow") }).click();
  await captureScreen("editor-rewrite-form");
  await pressSheetButton(page, t("editor.rewrite.suggest"));
  await expect(page.getByText(t("editor.rewrite.remaining", { count: 19 }))).toBeVisible();
  await captureScreen("editor-rewrite");
  await pressSheetButton(page, t("editor.rewrite.accept"));

  await openClaimSheet(page, t, 3);
  await pressSheetButton(page, t("editor.actions.deleteClaim"));
  await expect(page.getByRole("radiogroup")).toBeVisible();
  await captureScreen("editor-delete");
  await pressSheetButton(page, t("common.delete"));
  await expect(page.getByRole("dialog")).toBeHidden();
  await captureScreen("editor-undo-bar");

  await page.getByRole("button", { name: t("common.moreActions") }).click();
  await pressSheetButton(page, t("editor.changes.title"));
  await expect(page.getByText(t("editor.changes.statuses.deleted"), { exact: true })).toBeVisible();
  await captureScreen("editor-changes");
  await page.getByRole("button", { name: t("editor.changes.compareWith") }).click();
  await expect(page.getByRole("radiogroup")).toBeVisible();
  await captureScreen("editor-revisions");
});

test("claim editor @main", async ({ page, t, draft, captureScreen }) => {
  await page.goto(`${draft.path}/blocks/claim-3`);
  await expect(page.getByText(t("editor.checks.noneInClaim"))).toBeVisible();
  await captureScreen("editor-claim");
});

test("findings, waiting and a conflict", async ({ page, draft, setOffline, captureScreen }) => {
  await page.goto(`${draft.path}/blocks/claim-3`);
  const input = page.getByRole("textbox");
  await input.fill(
    "The folding arm of claim 1, wherein the spring urges the sleeve toward the hinge.",
  );
  await expect(page.getByText("“the spring” is never introduced")).toBeVisible();
  await captureScreen("editor-findings");

  await setOffline(true);
  await input.fill("The folding arm of claim 1, further comprising a coil spring around the boom.");
  await captureScreen("editor-waiting");

  await draft.setClaimText(
    "claim-3",
    "The folding arm of claim 1, further comprising a leaf spring inside the boom.",
  );
  await setOffline(false);
  await expect(page.getByText("Not saved")).toBeVisible();
  await captureScreen("editor-conflict-notice");
  await page.getByRole("button", { name: "Review" }).click();
  await expect(page.getByRole("button", { name: "Keep both" })).toBeVisible();
  await captureScreen("editor-conflict");
  await pressSheetButton(page, "Keep the other");
  await expect(input).toHaveValue(/leaf spring/);
});

test("moves, terms and rewrite states", async ({ page, t, account, draft, captureScreen }) => {
  await page.goto(draft.runPath);
  await page.getByRole("button", { name: "More actions" }).click();
  await pressSheetButton(page, "Changes");
  await expect(page.getByText("No changes yet")).toBeVisible();
  await captureScreen("editor-changes-empty");
  await page.getByRole("button", { name: "Go back" }).click();

  await page.getByRole("button", { name: "More actions" }).click();
  await pressSheetButton(page, "Replace a term");
  await expect(page.getByText("Terms in this draft")).toBeVisible();
  await captureScreen("editor-replace-empty");
  await pressSheetButton(page, "collar");
  await page.getByRole("textbox", { name: "Replace with" }).fill("adjusting ring");
  await expect(page.getByRole("button", { name: /^Replace \d+/ })).toBeEnabled();
  await captureScreen("editor-replace");
  await pressSheetButton(page, "Close");

  await openClaimSheet(page, t, 3);
  await pressSheetButton(page, "Its terms appear in");
  await captureScreen("editor-claim-mentions");
  await pressSheetButton(page, "Numbers and references update");
  await expect(page.getByText("Before claim 2")).toBeVisible();
  await captureScreen("editor-move-claim");
  await pressSheetButton(page, "Close");

  await account.setModelMode("error");
  await openClaimSheet(page, t, 3);
  await pressSheetButton(page, "Rewrite with AI");
  await page.getByRole("radio", { name: "Other…" }).click();
  await page.getByRole("textbox").fill("Say that it needs no tools.");
  await pressSheetButton(page, "Suggest wording");
  await expect(page.getByText("No rewrite was used.")).toBeVisible();
  await captureScreen("editor-rewrite-failed");
  await account.setModelMode("ok");
  await page.getByRole("radio", { name: "Narrow" }).click();
  await pressSheetButton(page, "Suggest wording");
  await expect(page.getByText("The AI added this feature")).toBeVisible();
  await captureScreen("editor-rewrite-findings");
  await pressSheetButton(page, "Close");

  await page.getByRole("tab", { name: "Description" }).click();
  await page.getByRole("button", { name: /^\[00/ }).first().click();
  await expect(page.getByText("Add a paragraph below")).toBeVisible();
  await captureScreen("editor-paragraph-sheet");
  await pressSheetButton(page, "Move");
  await expect(page.getByText("Somewhere else")).toBeVisible();
  await captureScreen("editor-move-paragraph");
});

test("translation segment", async ({ page, account, sample, captureScreen }) => {
  const input = {
    tool: "translation",
    sourceLanguage: "en",
    sourceText: sample.description,
  } as const;
  const run = await account.finishRun(input, { outputLanguage: "ja" });
  const path = `/documents/${run.documentId}`;
  const { body } = await account.getJson<Schemas["TranslationDocument"]>(path);
  await page.goto(`${path}/blocks/${body.segments[0]?.id}`);
  await expect(page.getByRole("textbox")).toBeVisible();
  await captureScreen("editor-segment");
});
