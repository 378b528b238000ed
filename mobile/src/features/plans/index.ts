export { useSubscriptionQuery } from "./hooks";
export { LegalLinks } from "./LegalLinks";
export { PlansScreen } from "./PlansScreen";
export { PlanSummary } from "./PlanSummary";
export { excludeExpired, isRenewing } from "./rules";
export { useCheckout } from "./useCheckout";
export { usePurchaseSync } from "./usePurchaseSync";
