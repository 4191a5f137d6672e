import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { MoodFace } from '@/components/art/MoodFace';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { MOODS, type CheckIn } from '@/types/checkIn';
import type { DateRange } from '@/types/dateRange';
import { getItemAt } from '@/utils/arrays';

const FACE_SIZE = 20;
const MOOD_STEP_HEIGHT = 26;
const HORIZONTAL_INSET = 6;

export const MOOD_AXIS_WIDTH = FACE_SIZE + SPACING.small;

interface MoodLineProps {
  /** At least one check-in within range, oldest first. */
  checkIns: CheckIn[];
  range: DateRange;
}

export function MoodLine({ checkIns, range }: MoodLineProps): ReactElement {
  const theme = useTheme();
  const [plotWidth, setPlotWidth] = useState(0);

  const dayWidth =
    (plotWidth - 2 * HORIZONTAL_INSET) / differenceInCalendarDays(range.end, range.start);

  function getOffsetX({ date }: CheckIn): number {
    return HORIZONTAL_INSET + dayWidth * differenceInCalendarDays(parseISO(date), range.start);
  }

  // spacing is the distance to the next point, so a day without a check-in gets no value.
  const points = checkIns.map((checkIn, index) => ({
    value: checkIn.mood,
    spacing: getOffsetX(checkIns[index + 1] ?? checkIn) - getOffsetX(checkIn),
  }));

  return (
    <View style={styles.row}>
      <View style={styles.axis}>
        {MOODS.map((mood) => (
          <MoodFace key={mood} mood={mood} size={FACE_SIZE} />
        ))}
      </View>
      <View
        testID="mood-plot"
        onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
        style={styles.plot}
      >
        {plotWidth > 0 ? (
          <LineChart
            data={points}
            width={plotWidth}
            initialSpacing={getOffsetX(getItemAt(checkIns, 0))}
            endSpacing={HORIZONTAL_INSET}
            maxValue={MOODS.length}
            noOfSections={MOODS.length}
            stepHeight={MOOD_STEP_HEIGHT}
            disableScroll
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisColor={theme.border}
            rulesType="solid"
            rulesColor={theme.surfaceMuted}
            thickness={2.5}
            color={theme.tints.green.fill}
            dataPointsColor={theme.primary}
            areaChart
            startFillColor={theme.tints.green.fill}
            endFillColor={theme.tints.green.fill}
            startOpacity={0.3}
            endOpacity={0}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  axis: {
    width: MOOD_AXIS_WIDTH,
    flexDirection: 'column-reverse',
    gap: MOOD_STEP_HEIGHT - FACE_SIZE,
  },
  plot: {
    flex: 1,
    height: MOODS.length * MOOD_STEP_HEIGHT + SPACING.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
