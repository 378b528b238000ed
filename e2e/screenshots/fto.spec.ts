import type { Schemas } from "../support/account";
import { CLAIM_TEXTS } from "../support/claimTexts";
import { expect, scrollToHeading, test } from "../support/screenshots";

test("freedom to operate @main", async ({ page, t, language, account, sample, captureScreen }) => {
  const project = await account.createProject(sample.title, sample.description);
  await account.grantCredits(10);
  await page.goto(`/tools/fto?projectId=${project.id}`);
  await expect(page.getByLabel(t("fto.form.product"))).toHaveValue(sample.description);
  await captureScreen("fto-form");

  await page.getByLabel(t("fto.form.patents")).fill(CLAIM_TEXTS[language]);
  await page.getByText(t("fto.form.scopeNote")).scrollIntoViewIfNeeded();
  await captureScreen("fto-form-patents");

  await page.getByRole("button", { name: t("common.credits", { count: 10 }) }).click();
  await page.getByRole("button", { name: t("runs.tools.fto.start") }).click();
  await expect(page.getByRole("heading", { name: t("fto.compared.title") })).toBeVisible();
  await captureScreen("fto-result");

  await page.getByRole("button", { name: t("fto.showDetails") }).click();
  await scrollToHeading(page, t("fto.compared.title"));
  await captureScreen("fto-result-expanded");
});

test("freedom to operate with a bare patent number", async ({
  page,
  account,
  sample,
  captureScreen,
}) => {
  const run = await account.finishRun({
    tool: "fto",
    productDescription: sample.description,
    knownPatents: "US 9,111,222",
  });
  await page.goto(`/runs/${run.id}`);
  await expect(page.getByRole("heading", { name: "Where to search" })).toBeVisible();
  await captureScreen("fto-result-ranked");
});

test("freedom to operate with an unverified level", async ({
  page,
  apiUrl,
  account,
  sample,
  captureScreen,
}) => {
  const run = await account.finishRun({
    tool: "fto",
    productDescription: sample.description,
    knownPatents: CLAIM_TEXTS.en,
  });
  const { elements } = run.output as Schemas["FtoOutput"];
  elements[0] = { ...elements[0], quotes: [], isUnverified: true };
  await page.route(`${apiUrl}/runs/${run.id}`, (route) => route.fulfill({ json: run }));
  await page.goto(`/runs/${run.id}`);
  await expect(page.getByText("Unverified", { exact: true })).toBeVisible();
  await captureScreen("fto-result-unverified");
});
