import type { Schemas } from "./support/account";
import { expect, test } from "./support/fixtures";

test("acceptance 3: discovery spends the starter credits and tags every direction", async ({
  page,
  account,
  sample,
}) => {
  const project = await account.createProject();
  await page.goto("/");
  await expect(page.getByRole("button", { name: "Balance: 5 credits" })).toBeVisible();

  await page.getByRole("button", { name: "Discovery" }).click();
  await page.getByRole("button", { name: "Choose a project" }).click();
  await page.getByRole("radio", { name: project.title }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await page.getByLabel("Problem statement").fill(sample.problemStatement);
  await page.getByRole("button", { name: "Run 5 credits" }).click();
  await page.getByRole("button", { name: "Find directions", exact: true }).click();

  await expect(page.getByRole("listitem")).toHaveText([
    /^Go/,
    /^Go/,
    /^Investigate/,
    /^Investigate/,
    /^Decline/,
  ]);
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: "Balance: 0 credits" })).toBeVisible();
});

test("a direction reaches the drafting run apart from the user's own text", async ({
  page,
  account,
  sample,
}) => {
  const { problemStatement } = sample;
  const run = await account.finishRun({ tool: "discovery", problemStatement });
  await account.grantCredits(20);
  await page.goto(`/runs/${run.id}`);

  await page.getByRole("button", { name: "Draft this direction · A tendon" }).click();
  await page.getByRole("button", { name: "Run 20 credits" }).click();
  const response = page.waitForResponse((response) => response.request().method() === "POST");
  await page.getByRole("button", { name: "Start drafting" }).click();

  const draftingRun: Schemas["RunResponse"] = await (await response).json();
  expect(draftingRun.input).toMatchObject({
    description: problemStatement,
    direction: expect.stringContaining("A cord from the bottom of the body to the motor mount"),
  });
});
