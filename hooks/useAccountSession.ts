export function useAccountSession(): void {}
