export function registerWidgets(): void {}
