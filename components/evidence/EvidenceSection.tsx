export function EvidenceSection(): null {
  return null;
}
