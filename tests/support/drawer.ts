import { pressControl, typeText } from './app';
import type { TestEnvironment } from './testEnvironment';

export const DRAFT_BODY = 'Why did you ignore me in the meeting';

/** Starts and ends on the Drawer's list. */
export async function parkDraft({
  body = DRAFT_BODY,
  label = 'manager',
  cooldown = '20 minutes',
} = {}) {
  await pressControl('Write it out');
  await typeText('Who it’s for (optional)', label);
  await typeText('Your message', body);
  await pressControl('Park it');
  await pressControl(cooldown);
}

/** Resets the connection's pragmas, so call it after the last write. */
export function readDatabaseFileText({ sqlite }: TestEnvironment) {
  return Buffer.from(sqlite.exportBytes()).toString('latin1');
}
