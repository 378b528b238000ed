import { getDraft } from "./support/drafts";
import { expect, test } from "./support/fixtures";

test("a double tap on Run leaves the cost unconfirmed", async ({ page, account, sample }) => {
  await account.grantCredits(20);
  const project = await account.createProject(sample.title, sample.description);
  await page.clock.install();
  await page.goto(`/tools/drafting?projectId=${project.id}`);
  await expect(page.getByLabel("Describe the invention")).toHaveValue(sample.description);
  const confirmButton = page.getByRole("button", { name: "Start drafting" });
  // With the clock paused, the second tap always arrives while the sheet is opening.
  await page.clock.pauseAt(Date.now() + 5_000);
  await page.getByRole("button", { name: /^Run/ }).click();
  await expect(confirmButton).toBeAttached();
  await page.clock.runFor(150);

  await confirmButton.click({ force: true });

  await page.clock.resume();
  await page.getByRole("button", { name: "Not now" }).click();
  expect(await account.getBalance()).toBe(25);
});

test("a double tap adds one claim", async ({ page, account, sample }) => {
  const run = await account.finishRun(sample.draftingInput);
  await page.goto(`/runs/${run.id}`);
  await page.getByRole("button", { name: /^Claim 2 / }).click();

  await page.getByRole("button", { name: "Add a dependent claim" }).dblclick();

  await expect(page.getByText("Saved")).toBeVisible();
  expect((await getDraft(account, run)).body.claims).toHaveLength(13);
});
