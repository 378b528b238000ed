import { expect, test } from "../support/screenshots";
import { SAMPLE_SOURCE_TEXT, translateText } from "../support/translation";

test("translation form @main", async ({ page, t, language, account, sample, captureScreen }) => {
  const project = await account.createProject(sample.title);
  const sourceField = page.getByLabel(t("translation.form.sourceText"));
  await page.goto(`/tools/translation?projectId=${project.id}`);
  await expect(page.getByRole("button", { name: sample.title })).toBeVisible();
  await captureScreen("translation-form-empty");

  if (language === "en") {
    await page.getByRole("button", { name: t("translation.form.swap") }).click();
  }
  await sourceField.fill(SAMPLE_SOURCE_TEXT);
  await sourceField.evaluate((element) => element.scrollTo(0, 0));
  await captureScreen("translation-form");

  await sourceField.fill(SAMPLE_SOURCE_TEXT.repeat(70));
  await captureScreen("translation-form-too-long");
});

test("translation result @main", async ({ page, t, language, account, captureScreen }) => {
  const run = await translateText(account, language === "en" ? "ja" : language);
  const selectView = (name: string): Promise<void> =>
    page.getByRole("radio", { name, exact: true }).check();
  await page.goto(`/runs/${run.id}`);
  await expect(page.getByText(t("translation.status.verified"))).toBeVisible();
  await captureScreen("translation-side-by-side");

  await selectView(t("translation.views.translation"));
  await captureScreen("translation-only");

  await selectView(t("translation.views.terms"));
  await captureScreen("translation-terms");

  await selectView(t("translation.views.sideBySide"));
  await page.getByRole("button", { name: /^\[0016\]/ }).click();
  const editor = page.getByRole("textbox");
  await editor.fill((await editor.inputValue()).replace("035", "065").replace("０３５", "０６５"));
  await expect(page.getByText(t("translation.findings.changed_number.fix")).last()).toBeVisible();
  await captureScreen("translation-editor");

  await page.getByRole("button", { name: t("common.done") }).click();
  await page.getByRole("button", { name: t("translation.showMarked") }).click();
  await captureScreen("translation-finding");

  await page.getByRole("button", { name: t("findings.dismiss"), exact: true }).click();
  await expect(page.getByRole("button", { name: t("findings.restore") })).toBeVisible();
  await captureScreen("translation-dismissed");
});

test("translation without terms", async ({ page, t, account, captureScreen }) => {
  const run = await translateText(
    account,
    "ko",
    "The kettle holds 1.5 liters of water and boils it quickly.",
  );
  await page.goto(`/runs/${run.id}`);
  await page.getByRole("radio", { name: t("translation.views.terms") }).check();
  await captureScreen("translation-no-terms");
});
