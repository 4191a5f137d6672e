import { assert, integer, property, record } from 'fast-check';

import { computeStoredPhotoSize } from './photoSize';

it('scales a 12-megapixel photo to half its width', () => {
  expect(computeStoredPhotoSize({ width: 4000, height: 3000 })).toEqual({
    width: 2000,
    height: 1500,
  });
});

it('keeps the size of a phone screenshot', () => {
  expect(computeStoredPhotoSize({ width: 1170, height: 2532 })).toEqual({
    width: 1170,
    height: 2532,
  });
});

it('never exceeds 3 megapixels', () => {
  const lengths = integer({ min: 1, max: 30_000 });

  assert(
    property(record({ width: lengths, height: lengths }), (size) => {
      const { width, height } = computeStoredPhotoSize(size);

      expect(width * height).toBeLessThanOrEqual(3_000_000);
    }),
  );
});
