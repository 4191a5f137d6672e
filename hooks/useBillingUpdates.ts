export function useBillingUpdates(): void {}
