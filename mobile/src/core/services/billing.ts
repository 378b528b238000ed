export type BillingService = object;
export const storeBilling: BillingService = {};
