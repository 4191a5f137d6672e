import { CRISIS_REGIONS } from '@/content/crisisLines';

import { buildContactUrl, findCrisisRegion } from './crisisLines';

it('lists 24 regions that have a line to call', () => {
  const regionsWithCall = CRISIS_REGIONS.filter(({ lines }) =>
    lines.some(({ contacts }) => contacts.some(({ channel }) => channel === 'call')),
  );

  expect(regionsWithCall).toHaveLength(24);
});

it.each([
  ['GB', 'US', 'GB'],
  [null, 'DE', 'DE'],
  [null, 'KE', undefined],
  ['ZZ', 'US', undefined],
])('resolves profile region %s on a device in %s to %s', (profileCode, deviceCode, expected) => {
  expect(findCrisisRegion(profileCode, deviceCode)?.code).toBe(expected);
});

it.each([
  [{ channel: 'call', number: '+91 9999 666 555' }, 'ios', 'tel:+919999666555'],
  [{ channel: 'call', number: '0120-279-338' }, 'android', 'tel:0120279338'],
  [{ channel: 'text', number: '988' }, 'ios', 'sms:988'],
  [{ channel: 'text', number: '741741', keyword: 'HOME' }, 'ios', 'sms:741741&body=HOME'],
  [{ channel: 'text', number: '741741', keyword: 'HOME' }, 'android', 'sms:741741?body=HOME'],
])('builds the URL of %j on %s', (contact, platform, expected) => {
  expect(buildContactUrl(contact, platform)).toBe(expected);
});
