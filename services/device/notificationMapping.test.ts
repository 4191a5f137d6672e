import { mapPermission, mapResponse } from './notificationMapping';

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', (status, expected) => {
  expect(mapPermission(status)).toBe(expected);
});

it.each([
  ['sos', { route: '/drawer' }, { action: 'sos', route: '/drawer' }],
  ['expo.modules.notifications.actions.DEFAULT', undefined, { action: 'open', route: null }],
])('maps a response with actionIdentifier %s', (actionIdentifier, data, expected) => {
  const notification = { date: 5, request: { identifier: 'draft:1', content: { data } } };

  expect(mapResponse({ actionIdentifier, notification })).toEqual({
    id: 'draft:1',
    deliveredAtMs: 5,
    ...expected,
  });
});
