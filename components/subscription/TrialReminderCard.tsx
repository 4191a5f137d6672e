export function TrialReminderCard(): null {
  return null;
}
