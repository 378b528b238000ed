import { expect, test } from "../support/screenshots";
import { buyPlan, chooseInStore } from "../support/store";

test("account pages @main", async ({ page, t, account, sample, captureScreen }) => {
  await account.grantCredits(45, { ageDays: 67 });
  await buyPlan(account, { tier: "standard", interval: "month" });
  const { id: projectId } = await account.createProject(sample.title);
  await account.finishRun(sample.draftingInput, { projectId });
  await account.setModelMode("error");
  await account.finishRun({ tool: "fto", productDescription: sample.description }, { projectId });

  async function capturePage(title: string, name: string): Promise<void> {
    await page.getByRole("button", { name: new RegExp(`^${title}`) }).click();
    await expect(page.getByRole("heading", { name: title, exact: true })).toBeVisible();
    await captureScreen(name);
  }

  await page.goto("/account");
  await expect(page.getByText(t("plans.states.active"))).toBeVisible();
  await captureScreen("billing-account");
  await capturePage(t("credits.title"), "billing-credits");
  await page.goBack();
  await capturePage(t("account.yourData.title"), "billing-your-data");
  await page.goBack();
  await capturePage(t("account.disclaimer.title"), "billing-disclaimer");
  await page.goBack();
  await capturePage(t("account.settings.title"), "billing-settings");
  await page.getByRole("button", { name: account.credentials.user.email }).click();
  await expect(page.getByText(t("account.signOut.message"))).toBeVisible();
  await captureScreen("billing-sign-out");
  await page.getByRole("button", { name: t("common.cancel"), exact: true }).click();
  await capturePage(t("account.deletion.title"), "billing-delete-account");
});

test("plan states @main", async ({ page, t, account, captureScreen }) => {
  await buyPlan(account, { tier: "standard", interval: "month" });

  async function capturePlanState(
    storeChoice: string,
    notice: "pastDue" | "ending" | "expired",
    name: string,
  ): Promise<void> {
    await page.getByRole("button", { name: t("plans.manage") }).click();
    await chooseInStore(page, storeChoice);
    await expect(page.getByText(t(`plans.notices.${notice}.message`))).toBeVisible();
    await page.getByRole("heading", { name: t("plans.title") }).scrollIntoViewIfNeeded();
    await captureScreen(name);
  }

  await page.goto("/plans");
  await expect(page.getByRole("button", { name: t("plans.actions.none") })).toBeVisible();
  await captureScreen("billing-plans-active");

  await page.getByRole("radio", { name: t("plans.intervals.year"), exact: true }).click();
  await page.getByRole("radio", { name: /^Pro/ }).click();
  await captureScreen("billing-plans-upgrade");

  await page.getByRole("radio", { name: /^Lite/ }).click();
  await page
    .getByRole("button", { name: t("plans.actions.changeAtRenewal", { tier: "Lite" }) })
    .click();
  await chooseInStore(page, "Complete the purchase");
  await expect(page.getByRole("button", { name: t("plans.actions.scheduled") })).toBeVisible();
  await captureScreen("billing-plans-scheduled");

  await capturePlanState("Fail the renewal payment", "pastDue", "billing-plans-past-due");
  await page.getByRole("button", { name: t("plans.manage") }).click();
  await chooseInStore(page, "Pay and turn on auto-renew");
  await page.getByRole("radio", { name: t("plans.intervals.month"), exact: true }).click();
  await page.getByRole("radio", { name: /^Standard/ }).click();
  await capturePlanState("Turn off auto-renew", "ending", "billing-plans-ending");
  await capturePlanState("End the plan now", "expired", "billing-plans-expired");
});

test("purchase states", async ({ page, account, apiUrl, setOffline, captureScreen }) => {
  const subscribeButton = page.getByRole("button", { name: "Subscribe to Standard" });
  const purchasesUrl = `${apiUrl}/subscription/purchases`;
  await page.goto("/account");
  await expect(page.getByText("No plan yet")).toBeVisible();
  await expect(page.getByText(account.credentials.user.email)).toBeVisible();
  await captureScreen("billing-account-no-plan");

  await page.getByRole("button", { name: /^Plans/ }).click();
  await expect(subscribeButton).toBeEnabled();
  await captureScreen("billing-plans-no-plan");

  await setOffline(true);
  await expect(subscribeButton).toBeDisabled();
  await captureScreen("billing-plans-offline");

  await setOffline(false);
  await subscribeButton.click();
  await captureScreen("billing-test-store");

  await chooseInStore(page, "Decline the payment");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen("billing-plans-failed");

  await page.route(purchasesUrl, (route) => route.fulfill({ status: 503 }));
  await subscribeButton.click();
  await chooseInStore(page, "Complete the purchase");
  await expect(page.getByText("Confirming your purchase")).toBeVisible();
  await captureScreen("billing-plans-pending");

  await page.unroute(purchasesUrl);
  await expect(page.getByText("You’re on Standard")).toBeVisible();
  await captureScreen("billing-plans-confirmed");

  await page.getByRole("button", { name: "Manage or cancel" }).click();
  await chooseInStore(page, "Be unavailable at the next visit");
  await page.reload();
  await expect(page.getByText("The store is unavailable")).toBeVisible();
  await captureScreen("billing-plans-store-unavailable");
});

test("Google sign-in that needs a code", async ({ page, captureScreen }) => {
  page.on("dialog", (dialog) => dialog.accept("you@company.com"));
  await page.goto("/");
  await expect(page.getByText(/^Start with 5 free credits/)).toBeVisible();
  await captureScreen("billing-google-welcome");

  await page.getByRole("button", { name: "Continue with Google" }).click();
  await expect(page.getByText(/Google doesn’t host this address/)).toBeVisible();
  await captureScreen("billing-google-code");
});
