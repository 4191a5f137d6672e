import { isSosLink } from './sosLink';

it.each([
  ['leeward://sos', true],
  ['leeward:///sos/', true],
  ['/sos', true],
  ['leeward://settings', false],
  ['leeward://sosx', false],
])('isSosLink(%s) is %s', (url, expected) => {
  expect(isSosLink(url)).toBe(expected);
});
