export function EpisodesSection(): null {
  return null;
}
