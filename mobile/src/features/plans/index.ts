export const usePurchaseSync = (): void => {};
