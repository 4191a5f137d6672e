import { getResponseRoute } from './notificationRoute';

it.each([
  ['open', '/drawer', '/drawer'],
  ['open', '/follow-up/0a-1b', '/follow-up/0a-1b'],
  ['open', '/settings/delete-all', '/'],
  ['open', 'https://example.com', '/'],
  ['open', null, '/'],
  ['sos', '/drawer', '/sos?launchId=7'],
])('routes the %s action with route %s to %s', (action, route, expected) => {
  expect(getResponseRoute({ id: 'id', deliveredAtMs: 7, action, route })).toBe(expected);
});
