export function ReceiptsSection(): null {
  return null;
}
