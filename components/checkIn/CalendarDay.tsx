import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { MoodFace } from '@/components/art/MoodFace';
import { AppText } from '@/components/ui/AppText';
import { Circle } from '@/components/ui/Circle';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/layout';
import { MOOD_LABELS } from '@/content/moods';
import { useTheme } from '@/hooks/useTheme';
import type { CheckIn } from '@/types/checkIn';

const FACE_SIZE = 30;
const DOT_SIZE = 6;

interface CalendarDayContextValue {
  checkIns: CheckIn[];
  todayDate: string;
  onSelect: (checkIn: CheckIn) => void;
}

/** Calendar passes no custom props to its dayComponent. */
export const CalendarDayContext = createContext<CalendarDayContextValue | null>(null);

interface CalendarDayProps {
  date?: DateData;
}

export function CalendarDay({ date }: CalendarDayProps): ReactElement {
  const theme = useTheme();
  const context = use(CalendarDayContext);
  if (context === null || date === undefined) {
    throw new Error('CalendarDay must be the dayComponent of a Calendar inside CalendarDayContext');
  }
  const checkIn = context.checkIns.find((candidate) => candidate.date === date.dateString);
  const isToday = date.dateString === context.todayDate;
  const dayNumber = (
    <View style={[styles.dayNumber, isToday && { backgroundColor: theme.primary }]}>
      <AppText variant="caption" color={isToday ? theme.onPrimary : theme.textMuted} maxScale={1.3}>
        {date.day}
      </AppText>
    </View>
  );

  if (checkIn === undefined) {
    return (
      <View aria-hidden style={styles.cell}>
        <Circle size={FACE_SIZE} color="transparent">
          <Circle
            size={date.dateString > context.todayDate ? DOT_SIZE : FACE_SIZE - 2}
            color={theme.surfaceMuted}
          />
        </Circle>
        {dayNumber}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${format(parseISO(checkIn.date), 'EEEE, MMMM d')}: ${MOOD_LABELS[checkIn.mood]}`}
      onPress={() => context.onSelect(checkIn)}
      style={styles.cell}
    >
      <MoodFace mood={checkIn.mood} size={FACE_SIZE} />
      {dayNumber}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', alignItems: 'center', gap: 2, marginVertical: -2 },
  dayNumber: { minWidth: 28, alignItems: 'center', borderRadius: RADIUS.full },
});
