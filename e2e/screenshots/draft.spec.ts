import type { Page } from "@playwright/test";

import { renderFile, uploadFile } from "../support/attachments";
import { editDraft, getDraft, setClaimTexts } from "../support/drafts";
import { expect, test } from "../support/screenshots";

const DRAWING = `<svg viewBox="0 0 400 240" fill="none" stroke="black" font-size="13">
  <path d="M20 100h100v40H20zM160 104h200v32H160zM190 92h70v56h-70zM225 92l20-34M140 140l-14 40" />
  <circle cx="140" cy="120" r="20" /><circle cx="140" cy="120" r="4" />
  <g fill="black" stroke="none"><text x="240" y="52">120</text><text x="110" y="196">110</text></g>
</svg>`;

/** A sheet's first button is its backdrop. */
async function closeSheet(page: Page) {
  await page.getByRole("dialog").getByRole("button").first().click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("draft tabs @main", async ({ page, t, account, sample, captureScreen }) => {
  const run = await account.finishRun(sample.draftingInput);
  await page.goto(`/runs/${run.id}`);
  await expect(page.getByRole("tablist")).toBeVisible();
  await captureScreen("draft-claims");

  for (const tab of ["background", "description", "checks"] as const) {
    await page.getByRole("tab", { name: t(`drafting.tabs.${tab}`) }).click();
    await captureScreen(`draft-${tab}`);
  }

  await page
    .getByRole("button", { name: t("findings.goToText") })
    .first()
    .click();
  await expect(page.getByTestId("highlight")).toBeInViewport();
  await captureScreen("draft-go-to-claim");

  await page.getByRole("tab", { name: t("drafting.tabs.checks") }).click();
  await page
    .getByRole("button", { name: t("findings.goToText") })
    .nth(1)
    .click();
  await expect(page.getByTestId("highlight")).toBeInViewport();
  await captureScreen("draft-go-to-paragraph");
});

test("draft sheets and questions @main", async ({ page, t, account, sample, captureScreen }) => {
  const run = await account.finishRun(sample.draftingInput);
  const { body } = await getDraft(account, run);
  await page.goto(`/runs/${run.id}`);
  await page.getByRole("button", { name: t("common.edit"), exact: true }).click();
  await captureScreen("draft-edit");
  await closeSheet(page);

  await page.getByRole("button", { name: t("common.moreActions") }).click();
  await captureScreen("draft-menu");
  await closeSheet(page);

  await page.getByRole("tab", { name: t("drafting.tabs.description") }).click();
  await page.getByRole("button", { name: t("drafting.sections.contents"), exact: true }).click();
  await captureScreen("draft-contents");
  await closeSheet(page);

  await page.getByRole("tab", { name: t("drafting.tabs.checks") }).click();
  await page.getByRole("button", { name: body.questions[0] }).click();
  await page.getByRole("textbox").fill(body.features[3].quote ?? "");
  await captureScreen("draft-answer");

  await page.getByRole("button", { name: t("drafting.questions.add"), exact: true }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await page
    .getByRole("button", { name: t("drafting.questions.newDraft") })
    .scrollIntoViewIfNeeded();
  await captureScreen("draft-questions");
});

test("irregular claim tree", async ({ page, account, sample, captureScreen }) => {
  const run = await account.finishRun(sample.draftingInput);
  await setClaimTexts(account, run, {
    2: "The arm of claim 1, wherein the latch is steel.",
    3: "The arm of claim 2, with a spring.",
    4: "The arm of claim 3, with a pin.",
    5: "The arm of claim 4, with a slot.",
    6: "The arm of claim 2 or 3, with a motor.",
    7: "The arm of claim 1, with a collar.",
    8: "The arm of claim 40, with a stop.",
  });
  await page.goto(`/runs/${run.id}`);
  await page
    .getByRole("button", { name: /^Claim 5 / })
    .evaluate((row) => row.scrollIntoView({ block: "center" }));
  await captureScreen("draft-irregular-tree");

  await page.getByRole("button", { name: "Dependents of claim 2", exact: true }).click();
  await page
    .getByRole("button", { name: /^Claim 7 / })
    .evaluate((row) => row.scrollIntoView({ block: "center" }));
  await captureScreen("draft-collapsed");
});

test("figures and no open findings", async ({ page, browser, account, sample, captureScreen }) => {
  const project = await account.createProject();
  const drawing = await uploadFile(
    account,
    project.id,
    await renderFile(browser, "Arm.png", DRAWING),
  );
  await account.api.patch(`/attachments/${drawing.id}`, { data: { isDrawing: true } });
  const run = await account.finishRun(sample.draftingInput, {
    projectId: project.id,
    attachmentIds: [drawing.id],
  });
  await editDraft(account, run, ({ analysis }) =>
    analysis.findings.map(({ id }) => ({
      type: "dismiss_finding",
      findingId: id,
      isDismissed: true,
    })),
  );
  await page.goto(`/runs/${run.id}`);
  await page.getByRole("tab", { name: "Description" }).click();
  await expect(page.getByRole("img", { name: "FIG. 1" })).toHaveJSProperty("naturalWidth", 900);
  await captureScreen("draft-figures");

  await page.getByRole("tab", { name: "Checks" }).click();
  await page.getByRole("button", { name: /^Dismissed/ }).click();
  await captureScreen("draft-no-findings");
});

test("loading, failed and offline", async ({
  page,
  account,
  apiUrl,
  sample,
  setOffline,
  captureScreen,
}) => {
  const run = await account.finishRun(sample.draftingInput);
  const documentUrl = `${apiUrl}/documents/${run.documentId}`;
  await page.route(documentUrl, (route) =>
    route.fulfill({ status: 500, json: { code: "internal_error", message: "", params: {} } }),
  );
  await page.goto(`/runs/${run.id}`);
  await expect(page.getByRole("button", { name: "Export" })).toBeVisible();
  await captureScreen("draft-loading");

  await expect(page.getByText("This didn’t load")).toBeVisible();
  await captureScreen("draft-failed");

  await page.unroute(documentUrl);
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByRole("tablist")).toBeVisible();
  await setOffline(true);
  await expect(page.getByRole("alert").getByText(/You’re offline/)).toBeVisible();
  await captureScreen("draft-offline");
});
