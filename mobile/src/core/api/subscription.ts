import type { Schemas } from ".";
import { callApi } from "./client";

export type Subscription = Schemas["SubscriptionDetails"];
export type Plan = Schemas["SubscriptionPlan"];
export type Tier = Schemas["Tier"];
export type BillingInterval = Schemas["BillingInterval"];
export type StorePurchase = Schemas["PurchaseReport"];

/** Resolves to null for a user who has never subscribed. */
export async function getSubscription(): Promise<Subscription | null> {
  return (await callApi((api) => api.GET("/subscription"))).subscription;
}

export async function reportPurchase(body: StorePurchase): Promise<Subscription | null> {
  return (await callApi((api) => api.POST("/subscription/purchases", { body }))).subscription;
}
