import { pressControl, typeText } from './app';

export const DRAFT_BODY = 'Why did you ignore me in the meeting';

/** Starts and ends on the Drawer's list. */
export async function parkDraft({
  body = DRAFT_BODY,
  label = 'manager',
  cooldown = '20 minutes',
} = {}) {
  await pressControl('Write it out');
  await typeText('To (optional)', label);
  await typeText('Your message', body);
  await pressControl('Park it');
  await pressControl(cooldown);
}
