export function UnsavedFearCard(): null {
  return null;
}
