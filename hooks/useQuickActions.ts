export function useQuickActions(): void {}
