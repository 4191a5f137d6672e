export function CheckInsSection(): null {
  return null;
}
