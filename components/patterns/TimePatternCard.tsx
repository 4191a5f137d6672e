import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Theme } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { getMaxCount } from '@/domain/counts';
import { PATTERN_UNLOCKS } from '@/domain/patternUnlocks';
import { describeTimePattern, listTimePatternLines } from '@/domain/timePattern';
import { useAppStore } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';
import type { HourCount } from '@/types/pattern';
import { listWeekdays } from '@/utils/calendar';

import { ChartCard } from './ChartCard';
import { ChartTextList } from './ChartTextList';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const AXIS_LABELS_12_HOUR = ['12 AM', '6 AM', 'Noon', '6 PM'];
const AXIS_LABELS_24_HOUR = ['00:00', '06:00', '12:00', '18:00'];
const LEGEND_RATIOS = [0, 0.25, 0.5, 1];
const MIN_CELL_OPACITY = 0.2;
const WEEKDAY_LABEL_WIDTH = 18;

/** ratio is the cell's count divided by the highest count. */
function getCellFill(theme: Theme, ratio: number): ViewStyle {
  if (ratio === 0) {
    return { backgroundColor: theme.surfaceMuted };
  }
  const opacity = MIN_CELL_OPACITY + (1 - MIN_CELL_OPACITY) * ratio;
  return { backgroundColor: theme.primary, opacity };
}

interface TimePatternCardProps {
  hourCounts: HourCount[];
}

export function TimePatternCard({ hourCounts }: TimePatternCardProps): ReactElement {
  const theme = useTheme();
  const { weekStartsOn, uses24HourClock } = useAppStore('runtime', (state) => state.systemSettings);

  const lines = listTimePatternLines(hourCounts, weekStartsOn);
  const axisLabels = uses24HourClock ? AXIS_LABELS_24_HOUR : AXIS_LABELS_12_HOUR;
  const maxCount = getMaxCount(hourCounts);

  function getCellRatio(weekday: number, hour: number): number {
    const cell = hourCounts.find((count) => count.weekday === weekday && count.hour === hour);
    return cell === undefined ? 0 : cell.count / maxCount;
  }

  return (
    <ChartCard
      title={PATTERN_UNLOCKS.timePattern.title}
      headline={describeTimePattern(hourCounts)}
      details={{ title: 'Time pattern in words', content: <ChartTextList lines={lines} /> }}
    >
      <View
        accessible
        role="img"
        aria-label={`Episodes by time of day. ${lines.join('. ')}.`}
        style={styles.grid}
      >
        {listWeekdays(weekStartsOn).map(({ index, initial }) => (
          <View key={index} style={styles.row}>
            <AppText variant="caption" isMuted maxScale={0.92} style={styles.weekdayLabel}>
              {initial}
            </AppText>
            {HOURS.map((hour) => (
              <View
                key={hour}
                style={[styles.cell, getCellFill(theme, getCellRatio(index, hour))]}
              />
            ))}
          </View>
        ))}
        <View style={styles.axis}>
          {axisLabels.map((label) => (
            <AppText key={label} variant="caption" isMuted maxScale={1.2} style={styles.axisLabel}>
              {label}
            </AppText>
          ))}
        </View>
        <View style={styles.legend}>
          <AppText variant="caption" isMuted maxScale={1.2}>
            None
          </AppText>
          {LEGEND_RATIOS.map((ratio) => (
            <View key={ratio} style={[styles.swatch, getCellFill(theme, ratio)]} />
          ))}
          <AppText variant="caption" isMuted maxScale={1.2}>
            Most
          </AppText>
        </View>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 2 },
  row: { flexDirection: 'row', gap: 2 },
  weekdayLabel: { width: WEEKDAY_LABEL_WIDTH },
  cell: { flex: 1, borderRadius: 3 },
  axis: { flexDirection: 'row', marginLeft: WEEKDAY_LABEL_WIDTH + 2, marginTop: 2 },
  axisLabel: { flex: 1 },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: SPACING.tiny,
    marginTop: SPACING.tiny,
  },
  swatch: { width: 11, height: 11, borderRadius: 3 },
});
