export function FollowUpCard(): null {
  return null;
}
