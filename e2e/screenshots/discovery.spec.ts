import { expect, scrollToHeading, test } from "../support/screenshots";

test("discovery form and result @main", async ({ page, t, account, sample, captureScreen }) => {
  const project = await account.createProject(sample.title, sample.problemStatement);
  await page.goto(`/tools/discovery?projectId=${project.id}`);
  await expect(page.getByLabel(t("discovery.form.problem"))).toHaveValue(sample.problemStatement);
  await captureScreen("discovery-form");

  await page.getByRole("button", { name: t("discovery.improving") }).click();
  await expect(page.getByRole("radio")).toHaveCount(39);
  await captureScreen("discovery-picker");

  await page.getByRole("searchbox").fill("xyz");
  await expect(page.getByText(t("discovery.form.noMatchTitle"))).toBeVisible();
  await captureScreen("discovery-picker-no-match");

  await page.getByRole("searchbox").fill("14");
  await page.getByRole("radio").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByText(t("discovery.form.incomplete"))).toBeVisible();
  await captureScreen("discovery-form-incomplete");

  await page.getByRole("button", { name: t("discovery.worsening") }).click();
  await page.getByRole("radio").first().click();
  await page.getByRole("button", { name: t("common.credits", { count: 5 }) }).click();
  await page.getByRole("button", { name: t("runs.tools.discovery.start") }).click();
  await expect(page.getByRole("listitem")).toHaveCount(5);
  await captureScreen("discovery-result");

  await page
    .getByRole("button", { name: t("discovery.details") })
    .first()
    .click();
  await scrollToHeading(page, t("discovery.directions"));
  await captureScreen("discovery-direction-details");

  await scrollToHeading(page, t("discovery.idealResult"));
  await captureScreen("discovery-principles");
});
