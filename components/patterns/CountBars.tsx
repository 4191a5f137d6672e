import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import { findUniqueMaximum, getMaxCount } from '@/domain/counts';
import { useIsLargeText, useTextStyle } from '@/hooks/useTextStyle';
import { useTheme } from '@/hooks/useTheme';
import type { LabeledCount } from '@/types/pattern';
import { formatNumber } from '@/utils/text';

const DIGIT_WIDTH_EM = 0.7;

interface CountBarsProps {
  /** Every count must be positive. */
  counts: LabeledCount[];
}

export function CountBars({ counts }: CountBarsProps): ReactElement {
  const { surfaceMuted, tints } = useTheme();
  const { fontSize } = useTextStyle('smallStrong');
  const isLargeText = useIsLargeText();

  const maxCount = getMaxCount(counts);
  const highlightedId = findUniqueMaximum(counts)?.id;
  // One width for every number keeps the tracks equally long.
  const countWidth = formatNumber(maxCount).length * fontSize * DIGIT_WIDTH_EM;

  return (
    <View style={styles.list}>
      {counts.map(({ id, label, count }) => (
        <View
          key={id}
          accessible
          role="img"
          aria-label={`${label}: ${formatNumber(count)}`}
          style={styles.row}
        >
          <AppText variant="smallStrong" style={isLargeText ? styles.fullWidthLabel : styles.label}>
            {label}
          </AppText>
          <View style={[styles.track, { backgroundColor: surfaceMuted }]}>
            <View
              style={[
                styles.bar,
                {
                  width: `${(100 * count) / maxCount}%`,
                  backgroundColor: id === highlightedId ? tints.blue.text : tints.blue.fill,
                },
              ]}
            />
          </View>
          <AppText variant="smallStrong" style={[styles.count, { minWidth: countWidth }]}>
            {formatNumber(count)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.small },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.small },
  label: { width: 102 },
  fullWidthLabel: { width: '100%' },
  track: { flex: 1, borderRadius: 6 },
  bar: { minWidth: 6, height: 16, borderRadius: 6 },
  count: { textAlign: 'right' },
});
