import { expect, scrollToHeading, test } from "../support/screenshots";

test("strategy form and result @main", async ({ page, t, account, sample, captureScreen }) => {
  await account.grantCredits(5);
  const project = await account.createProject(sample.title, sample.description);
  await page.goto(`/tools/strategy?projectId=${project.id}`);
  await expect(page.getByLabel(t("projects.descriptionLabel"))).toHaveValue(sample.description);
  await captureScreen("strategy-form");

  for (const checkbox of await page.getByRole("checkbox").all()) await checkbox.check();
  await page.getByRole("button", { name: t("common.credits", { count: 10 }) }).click();
  await page.getByRole("button", { name: t("runs.tools.strategy.start") }).click();
  await expect(page.getByText(t("strategy.filingCount", { count: 4 }))).toBeVisible();
  await captureScreen("strategy-result");

  await scrollToHeading(page, t("strategy.framing"));
  await captureScreen("strategy-framing");

  await scrollToHeading(page, t("strategy.timeline"));
  await captureScreen("strategy-timeline");

  await page.getByRole("button", { name: new RegExp(`^${t("common.offices.CN")}`) }).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("strategy-jurisdiction");
});

test("strategy warnings", async ({ page, account, apiUrl, sample, captureScreen }) => {
  const run = await account.finishRun({
    tool: "strategy",
    description: sample.description,
    jurisdictions: ["US"],
  });
  // The sample model never reports a disclosure.
  const priorDisclosure = {
    warning: "The invention may already be public.",
    quote: "We sold ten at a trade fair.",
  };
  await page.route(`${apiUrl}/runs/${run.id}`, (route) =>
    route.fulfill({ json: { ...run, output: { ...run.output, priorDisclosure } } }),
  );
  await page.goto(`/runs/${run.id}`);
  await expect(page.getByText(priorDisclosure.quote)).toBeVisible();
  await captureScreen("strategy-prior-disclosure");

  await page.getByRole("button", { name: "Defensive publication" }).click();
  await expect(page.getByText("Before you publish")).toBeVisible();
  await captureScreen("strategy-publication");
});
