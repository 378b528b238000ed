import { expect, test } from "../support/screenshots";

test("drafting form and run states @main", async ({ page, t, account, sample, captureScreen }) => {
  const project = await account.createProject(sample.title, sample.description);
  const runButton = page.getByRole("button", {
    name: `${t("runs.run")} ${t("common.credits", { count: 20 })}`,
  });
  await page.goto(`/tools/drafting?projectId=${project.id}`);
  await page.getByLabel(t("drafting.form.fieldOfArt")).fill(sample.draftingInput.fieldOfArt ?? "");
  await expect(page.getByLabel(t("projects.descriptionLabel"))).toHaveValue(sample.description);
  await captureScreen("run-form");

  await runButton.click();
  await expect(page.getByRole("button", { name: t("runs.confirmation.seePlans") })).toBeVisible();
  await captureScreen("run-short-balance");

  await page.getByRole("button", { name: t("common.notNow") }).click();
  await account.grantCredits(340);
  await runButton.click();
  await expect(page.getByText("325")).toBeVisible();
  await captureScreen("run-confirmation");

  await account.setModelMode("error");
  await page.getByRole("button", { name: t("runs.tools.drafting.start") }).click();
  await expect(page.getByText(t("runs.failure.refunded"))).toBeVisible();
  await captureScreen("run-failed");

  await page.getByRole("button", { name: t("common.moreActions") }).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("run-menu");
});

test("run progress @main", async ({ page, t, account, apiUrl, sample, captureScreen }) => {
  await account.setModelMode("timeout");
  let run = await account.startRun(sample.draftingInput);
  await page.route(`${apiUrl}/runs/${run.id}`, (route) => route.fulfill({ json: run }));
  await page.goto(`/runs/${run.id}`);
  await expect(page.getByRole("heading", { name: t("runs.progress.queued") })).toBeVisible();
  await captureScreen("run-queued");

  run = {
    ...run,
    status: "running",
    progress: { stage: "writing", completedCount: 3, totalCount: 6 },
  };
  await expect(page.getByRole("heading", { name: t("runs.tools.drafting.running") })).toBeVisible();
  await captureScreen("run-running");
});
