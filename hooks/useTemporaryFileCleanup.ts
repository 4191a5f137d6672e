export function useTemporaryFileCleanup(): void {}
