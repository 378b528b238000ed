import type { Schemas } from "../support/account";
import { CLAIM_TEXTS } from "../support/claimTexts";
import { expect, scrollToHeading, test } from "../support/screenshots";

test("mock exam of pasted text @main", async ({
  page,
  t,
  language,
  account,
  sample,
  captureScreen,
}) => {
  const project = await account.createProject(sample.title);
  const textField = page.getByLabel(t("mockExam.form.text"));
  await account.grantCredits(10);
  await page.goto(`/tools/mock-exam?projectId=${project.id}`);
  await page.getByRole("radio", { name: t("mockExam.form.sources.run") }).click();
  await expect(page.getByText(t("mockExam.form.noDrafts"))).toBeVisible();
  await captureScreen("mock-exam-form-no-drafts");

  await page.getByRole("radio", { name: t("mockExam.form.sources.attachments") }).click();
  await captureScreen("mock-exam-form-attachments");

  await page.getByRole("radio", { name: t("mockExam.form.sources.text") }).click();
  await textField.fill(sample.title);
  await expect(page.getByText(t("mockExam.check.noClaims"))).toBeVisible();
  await scrollToHeading(page, t("mockExam.check.title"));
  await captureScreen("mock-exam-form-no-claims");

  await textField.fill(CLAIM_TEXTS[language]);
  await expect(page.getByText(t("mockExam.check.claimsFound", { count: 3 }))).toBeVisible();
  await scrollToHeading(page, t("mockExam.check.title"));
  await captureScreen("mock-exam-form-findings");

  await page.getByRole("button", { name: t("common.credits", { count: 10 }) }).click();
  await page.getByRole("button", { name: t("runs.tools.mock_exam.start") }).click();
  await expect(page.getByRole("heading", { name: t("mockExam.objections") })).toBeVisible();
  await captureScreen("mock-exam-result");

  await page.getByText(t("runs.writtenBy", { model: "sample output" })).scrollIntoViewIfNeeded();
  await captureScreen("mock-exam-result-finding");
});

test("mock exam of a draft @main", async ({ page, t, account, sample, captureScreen }) => {
  const project = await account.createProject(sample.title);
  await account.finishRun(sample.draftingInput, { projectId: project.id });
  await account.grantCredits(10);
  await page.goto(`/tools/mock-exam?projectId=${project.id}`);
  await expect(page.getByText(t("mockExam.check.claimsFound", { count: 12 }))).toBeVisible();
  await captureScreen("mock-exam-form-draft");

  await page.getByRole("button", { name: t("common.credits", { count: 10 }) }).click();
  await page.getByRole("button", { name: t("runs.tools.mock_exam.start") }).click();
  await expect(page.getByRole("heading", { name: t("mockExam.objections") })).toBeVisible();
  await captureScreen("mock-exam-result-draft");
});

test("mock exam with an unverified quote", async ({ page, apiUrl, account, captureScreen }) => {
  const run = await account.finishRun({
    tool: "mock_exam",
    draftText: CLAIM_TEXTS.en,
    office: "EP",
  });
  (run.output as Schemas["MockExamOutput"]).objections[0].quote = null;
  await page.route(`${apiUrl}/runs/${run.id}`, (route) => route.fulfill({ json: run }));
  await page.goto(`/runs/${run.id}`);
  await expect(page.getByText("Unverified")).toBeVisible();
  await captureScreen("mock-exam-result-unverified");
});

test("mock exam with no objections", async ({ page, apiUrl, account, captureScreen }) => {
  const draftText = `DETAILED DESCRIPTION\nThe collar must be steel.\nCLAIMS\n${CLAIM_TEXTS.en}`;
  const run = await account.finishRun({ tool: "mock_exam", draftText, office: "US" });
  (run.output as Schemas["MockExamOutput"]).objections = [];
  await page.route(`${apiUrl}/runs/${run.id}`, (route) => route.fulfill({ json: run }));
  await page.goto(`/runs/${run.id}`);
  await expect(page.getByRole("heading", { name: "Other findings" })).toBeVisible();
  await captureScreen("mock-exam-result-empty");
});
