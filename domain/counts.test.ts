import { describeFingerprint } from './counts';

function buildCounts(countsByLabel: Record<string, number>) {
  return Object.entries(countsByLabel).map(([label, count]) => ({ id: label, label, count }));
}

it('names the most frequent trigger with its share', () => {
  expect(describeFingerprint(buildCounts({ Work: 2, Friend: 1200 }))).toBe(
    '“Friend” comes up most: 1,200 of 1,202.',
  );
});

it.each([{ Work: 2, Friend: 2, Family: 1 }, {}])('claims no pattern for %j', (countsByLabel) => {
  expect(describeFingerprint(buildCounts(countsByLabel))).toBe(
    'No single trigger stands out so far.',
  );
});
