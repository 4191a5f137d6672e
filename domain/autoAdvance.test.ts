import { shouldAutoAdvance } from './autoAdvance';

it.each([
  [{ preference: null, isScreenReaderEnabled: false, fontScale: 1.49 }, true],
  [{ preference: null, isScreenReaderEnabled: false, fontScale: 1.5 }, false],
  [{ preference: null, isScreenReaderEnabled: true, fontScale: 1 }, false],
  [{ preference: true, isScreenReaderEnabled: true, fontScale: 2 }, true],
  [{ preference: false, isScreenReaderEnabled: false, fontScale: 1 }, false],
])('for %j returns %s', (input, expected) => {
  expect(shouldAutoAdvance(input)).toBe(expected);
});
