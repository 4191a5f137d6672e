import type { Day } from 'date-fns';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/layout';
import { useAppStore } from '@/hooks/useAppStore';
import type { CheckIn } from '@/types/checkIn';
import { listWeekdays } from '@/utils/calendar';

import { CalendarDay, CalendarDayContext } from './CalendarDay';

// Calendar reads its theme once, so every color that follows the appearance is set outside it.
const CALENDAR_THEME = { calendarBackground: 'transparent' };

interface WeekdayHeaderProps {
  firstDay: Day;
}

function WeekdayHeader({ firstDay }: WeekdayHeaderProps): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      {listWeekdays(firstDay).map(({ name, initial }) => (
        <AppText key={name} variant="caption" maxScale={1.3} isMuted isCentered style={styles.fill}>
          {initial}
        </AppText>
      ))}
    </View>
  );
}

interface MoodCalendarProps {
  /** Both dates are YYYY-MM-DD. */
  monthStartDate: string;
  todayDate: string;
  checkIns: CheckIn[];
  onShiftMonth: (monthCount: number) => void;
  onSelect: (checkIn: CheckIn) => void;
}

export function MoodCalendar({
  monthStartDate,
  todayDate,
  checkIns,
  onShiftMonth,
  onSelect,
}: MoodCalendarProps): ReactElement {
  const weekStartsOn = useAppStore('runtime', (state) => state.systemSettings.weekStartsOn);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          label="Previous month"
          icon="chevron-back"
          variant="plain"
          onPress={() => onShiftMonth(-1)}
        />
        <AppText variant="heading" role="heading" maxScale={1.5} isCentered style={styles.fill}>
          {format(parseISO(monthStartDate), 'MMMM yyyy')}
        </AppText>
        <IconButton
          label="Next month"
          icon="chevron-forward"
          variant="plain"
          onPress={() => onShiftMonth(1)}
        />
      </View>
      <CalendarDayContext value={{ checkIns, todayDate, onSelect }}>
        <Calendar
          initialDate={monthStartDate}
          firstDay={weekStartsOn}
          hideExtraDays
          customHeader={WeekdayHeader}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
        />
      </CalendarDayContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: SPACING.tiny, paddingVertical: SPACING.small },
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.tiny },
  fill: { flex: 1 },
});
