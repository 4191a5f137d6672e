export function HomeReceiptCard(): null {
  return null;
}
