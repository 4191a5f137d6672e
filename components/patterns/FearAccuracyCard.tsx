import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { computeFearAccuracyPercent, countAnswers } from '@/domain/fearAccuracy';
import { useIsLargeText } from '@/hooks/useTextStyle';
import { useTheme } from '@/hooks/useTheme';
import type { OutcomeCounts } from '@/types/evidence';
import { formatCount, formatNumber } from '@/utils/text';

import { ChartCard } from './ChartCard';

const SEGMENTS = [
  { outcome: 'didnt', label: 'didn’t happen', tint: 'green' },
  { outcome: 'partly', label: 'partly', tint: 'amber' },
  { outcome: 'happened', label: 'happened', tint: 'purple' },
] as const;

const DETAILS = {
  title: 'How Fear Accuracy works',
  content: (
    <>
      <AppText>
        It’s the share of your fears that came true. “It happened” counts as one, “Partly” as a
        half, and “It didn’t happen” as none. Fears that are still waiting for an answer are left
        out.
      </AppText>
      <AppText isMuted>
        It’s a record, not a grade. Some rejection is real, and a fear that didn’t come true still
        hurt.
      </AppText>
    </>
  ),
};

interface FearAccuracyCardProps {
  outcomeCounts: OutcomeCounts;
}

/** Renders nothing until a prediction has an outcome. */
export function FearAccuracyCard({ outcomeCounts }: FearAccuracyCardProps): ReactElement | null {
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  const percent = computeFearAccuracyPercent(outcomeCounts);

  if (percent === null) {
    return null;
  }
  const segments = SEGMENTS.filter(({ outcome }) => outcomeCounts[outcome] > 0);

  return (
    <ChartCard title="Fear Accuracy" details={DETAILS}>
      <View accessible style={isLargeText ? null : styles.figure}>
        <AppText variant="hero">{Math.round(percent)}%</AppText>
        <AppText variant="small" isMuted style={styles.caption}>
          of what you feared came true, across {formatCount(countAnswers(outcomeCounts), 'answer')}
        </AppText>
      </View>
      <View style={styles.bar}>
        {segments.map(({ outcome, tint }) => (
          <View
            key={outcome}
            style={[
              styles.segment,
              { flex: outcomeCounts[outcome], backgroundColor: theme.tints[tint].fill },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ outcome, label, tint }) => (
          <AppText key={outcome} variant="caption" color={theme.tints[tint].text}>
            {formatNumber(outcomeCounts[outcome])} {label}
          </AppText>
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    marginVertical: -SPACING.tiny,
  },
  caption: { flexShrink: 1 },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: 12, height: 12, borderRadius: RADIUS.full },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
});
