import { CLAIM_TEXTS } from "./support/claimTexts";
import { expect, test } from "./support/fixtures";

test("screens a product against a pasted patent", async ({ page, account, sample }) => {
  const project = await account.createProject(sample.title, sample.description);
  await account.grantCredits(10);
  await page.goto(`/tools/fto?projectId=${project.id}`);
  await expect(page.getByLabel("Describe the product")).toHaveValue(sample.description);

  await page.getByLabel("Patents you know of").fill(CLAIM_TEXTS.en);
  await page.getByRole("button", { name: "Run 10 credits" }).click();
  await page.getByRole("button", { name: "Start screening" }).click();

  await expect(
    page.getByRole("heading", { name: "Look closer at the locking sleeve" }),
  ).toBeVisible();
  await expect(page.getByText("Supplied patent, claim 1")).toBeVisible();
  await expect(page.getByText(/^a collar movable along the strut/)).toBeVisible();
  await expect(
    page.getByText("No search was made, and country and legal status were not checked."),
  ).toBeVisible();
  expect(await account.getBalance()).toBe(5);
});
