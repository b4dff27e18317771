// PLACEHOLDER
export function usePurchaseRecovery(): void {}
