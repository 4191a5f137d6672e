import { assert, property, webUrl } from 'fast-check';

import { classifyLoadError, formatHost, upgradeToHttps } from './webPage';

it.each([
  ['https://a.example/x', 'https://a.example/x'],
  ['HTTP://a.example/?next=http://b.example', 'https://a.example/?next=http://b.example'],
  ['mailto:editor@a.example', null],
  ['leeward://sos', null],
  ['about:blank', null],
  ['intent://a.example/#https://', null],
])('upgrades %s to %s', (url, expectedUrl) => {
  expect(upgradeToHttps(url)).toBe(expectedUrl);
});

it('upgrades every web address to https', () => {
  assert(
    property(webUrl(), (url) => {
      expect(upgradeToHttps(url)).toMatch(/^https:\/\//);
    }),
  );
});

it.each([
  ['https://www.a.example/path', 'a.example'],
  ['https://a.example@b.example:8443/', 'b.example'],
])('shows the host of %s as %s', (url, expectedHost) => {
  expect(formatHost(url)).toBe(expectedHost);
});

it.each([
  [-1009, 'offline'],
  [-2, 'offline'],
  [-1004, 'unavailable'],
])('classifies error code %d as %s', (errorCode, expectedFailure) => {
  expect(classifyLoadError(errorCode)).toBe(expectedFailure);
});
