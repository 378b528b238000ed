import { randomUUID } from "node:crypto";

import { expect, test } from "./support/fixtures";
import { buyPlan, chooseInStore } from "./support/store";

test("acceptance 1: a new account has one starter lot of 5 credits for 90 days", async ({
  page,
  request,
  apiUrl,
}) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto("/");
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("button", { name: "Send me a code" }).click();
  await expect(page.getByRole("heading", { name: "Check your e-mail" })).toBeVisible();
  const response = await request.get(`${apiUrl}/dev/sign-in-code`, { params: { email } });

  await page.getByRole("textbox", { name: "Six-digit code" }).fill((await response.json()).code);

  await page.getByRole("button", { name: /^Balance/ }).click();
  await expect(page.getByRole("heading", { name: "5 credits", exact: true })).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveAccessibleName("Starter credits");
  await expect(page.getByText(/^Expire in 90 days/)).toBeVisible();
});

test("acceptance 7: subscribing to Standard monthly grants 300 credits for 90 days", async ({
  page,
  account,
}) => {
  await page.goto("/credits");
  await page.getByRole("button", { name: "See plans" }).click();

  await page.getByRole("button", { name: "Subscribe to Standard" }).click();
  await chooseInStore(page, "Complete the purchase");

  await expect(page.getByText("You’re on Standard")).toBeVisible();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  const lot = page.getByRole("progressbar", { name: "Monthly credits" }).locator("..");
  await expect(lot).toContainText("300 / 300");
  await expect(lot).toContainText("Expire in 90 days");
  expect(await account.getBalance()).toBe(305);
});

test("acceptance 8: the expiry job removes a lot granted 91 days ago", async ({
  page,
  account,
}) => {
  await account.grantCredits(40, { ageDays: 91 });

  await account.api.post("/dev/jobs");

  await page.goto("/credits");
  await expect(page.getByRole("heading", { name: "5 credits", exact: true })).toBeVisible();
  await expect(page.getByText("Expired", { exact: true })).toBeVisible();
  await expect(page.getByText(/^[+−]\d+$/)).toHaveText(["−40", "+5", "+40"]);
});

test("acceptance 9: selecting Korean changes the interface and the output language", async ({
  page,
  account,
}) => {
  await page.goto("/settings");

  await page.getByRole("radio", { name: "한국어" }).click();

  await expect(page.getByRole("heading", { name: "설정" })).toBeVisible();
  await page.getByRole("button", { name: "뒤로" }).click();
  await page.getByRole("button", { name: /발명 발굴/ }).click();
  await expect(page.getByRole("button", { name: /언어 한국어$/ })).toBeVisible();
  await expect.poll(() => account.getJson("/me")).toMatchObject({ language: "ko" });
});

test("a refused draft runs from the same form after subscribing", async ({
  page,
  account,
  sample,
}) => {
  const project = await account.createProject();
  const description = page.getByRole("textbox", { name: "Describe the invention" });
  const runButton = page.getByRole("button", { name: "Run 20 credits" });
  await page.goto(`/tools/drafting?projectId=${project.id}`);
  await description.fill(sample.description);
  await runButton.click();
  await expect(page.getByRole("heading", { name: "You need 15 more credits" })).toBeVisible();

  await page.getByRole("button", { name: "See plans" }).click();
  await page.getByRole("radio", { name: /^Lite/ }).click();
  await page.getByRole("button", { name: "Subscribe to Lite" }).click();
  await chooseInStore(page, "Complete the purchase");

  await expect(description).toHaveValue(sample.description);
  await runButton.click();
  await page.getByRole("button", { name: "Start drafting" }).click();
  await expect(page.getByRole("tab", { name: /^Claims/ })).toBeVisible();
  expect(await account.getBalance()).toBe(65);
});

test("deleting the account ends its session and leaves nothing on the device", async ({
  page,
  account,
}) => {
  await buyPlan(account, { tier: "lite", interval: "month" });
  await page.goto("/settings");
  await page.getByRole("button", { name: "Delete account" }).click();
  await expect(page.getByText("Your subscription continues")).toBeVisible();

  await page.getByRole("textbox", { name: "Type “DELETE” to confirm" }).fill("DELETE");
  await page.getByRole("button", { name: "Delete my account" }).click();

  await expect(page.getByRole("button", { name: "Send me a code" })).toBeVisible();
  expect((await account.api.get("/me", { failOnStatusCode: false })).status()).toBe(401);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(account.credentials.user.id);
});

test("Continue with Google creates an account", async ({ page }) => {
  page.on("dialog", (dialog) => dialog.accept(`${randomUUID()}@gmail.com`));
  await page.goto("/");

  await page.getByRole("button", { name: "Continue with Google" }).click();

  await expect(page.getByRole("button", { name: /^Balance.* 5 credits/ })).toBeVisible();
});
