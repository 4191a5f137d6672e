export function BackupOfferCard(): null {
  return null;
}
