import * as fc from 'fast-check';

import { computeResilience } from './resilience';

const NO_OUTCOMES = { happened: 0, partly: 0, didnt: 0 };
const ONE_OUTCOME = { ...NO_OUTCOMES, happened: 1 };

const arbitraryInputs = fc.record({
  meanDropRatio: fc.option(fc.nat(1000).map((permille) => permille / 1000)),
  outcomeCounts: fc.record({ happened: fc.nat(20), partly: fc.nat(20), didnt: fc.nat(20) }),
  checkInCount: fc.nat(30),
});

it.each([
  [['intensityDrop', 'fearOutcomes'], null, NO_OUTCOMES],
  [['intensityDrop'], null, ONE_OUTCOME],
  [['fearOutcomes'], 0, NO_OUTCOMES],
  [[], 0, ONE_OUTCOME],
])('estimates only the terms without data: %j', (expectedNames, meanDropRatio, outcomeCounts) => {
  const { terms } = computeResilience({ meanDropRatio, outcomeCounts, checkInCount: 0 });

  expect(terms.filter((term) => term.isEstimated).map((term) => term.name)).toEqual(expectedNames);
});

it('rounds the sum once, so that 0 + 22.5 + 1.5 is 24', () => {
  const outcomeCounts = { happened: 1, partly: 0, didnt: 3 };

  expect(computeResilience({ meanDropRatio: 0, outcomeCounts, checkInCount: 1 }).score).toBe(24);
});

it('rounds a half up despite floating-point error', () => {
  const inputs = { meanDropRatio: (0.6 + 0.7) / 2, outcomeCounts: ONE_OUTCOME, checkInCount: 1 };

  expect(computeResilience(inputs).score).toBe(28);
});

it('returns terms that add up to the score', () => {
  fc.assert(
    fc.property(arbitraryInputs, (inputs) => {
      const { score, terms } = computeResilience(inputs);

      expect(terms.reduce((sum, { points }) => sum + points, 0)).toBe(score);
    }),
  );
});

it('keeps each term within 0 to its maximum', () => {
  fc.assert(
    fc.property(arbitraryInputs, (inputs) => {
      for (const { points, maxPoints } of computeResilience(inputs).terms) {
        expect(points).toBeGreaterThanOrEqual(0);
        expect(points).toBeLessThanOrEqual(maxPoints);
      }
    }),
  );
});
