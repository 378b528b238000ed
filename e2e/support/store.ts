import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { Account, Schemas } from "./account";

/** Answers FakeBilling's sheet, whose labels are always English. */
export async function chooseInStore(page: Page, label: string): Promise<void> {
  const sheet = page.getByRole("dialog", { name: "Test store" });
  await sheet.getByRole("button", { name: label, exact: true }).click();
}

export async function buyPlan(account: Account, plan: Schemas["SubscriptionPlan"]): Promise<void> {
  const event = { id: randomUUID(), customer: account.credentials.user.email, action: plan };
  await account.api.post("/subscription/purchases", {
    data: { store: "app_store", token: JSON.stringify(event) },
  });
}
