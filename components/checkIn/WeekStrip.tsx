import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADIUS } from '@/constants/layout';
import type { WeekStripDay } from '@/domain/checkIn';
import { useTheme } from '@/hooks/useTheme';

interface WeekStripProps {
  days: WeekStripDay[];
}

export function WeekStrip({ days }: WeekStripProps): ReactElement {
  const theme = useTheme();
  const checkedInNames = days.filter((day) => day.isCheckedIn).map((day) => day.name);

  return (
    <View
      accessible
      role="img"
      aria-label={`Checked in on ${checkedInNames.join(', ')}`}
      aria-hidden={checkedInNames.length === 0}
      style={styles.row}
    >
      {days.map(({ name, initial, isToday, isCheckedIn }) => (
        <View key={name} style={[styles.ring, isToday && { borderColor: theme.primary }]}>
          <View
            style={[
              styles.day,
              { backgroundColor: isCheckedIn ? theme.primary : theme.surfaceMuted },
            ]}
          >
            <AppText
              variant="caption"
              color={isCheckedIn ? theme.onPrimary : theme.textMuted}
              maxScale={1.3}
            >
              {initial}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -4 },
  ring: {
    flex: 1,
    maxWidth: 52,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADIUS.full,
    borderColor: 'transparent',
  },
  day: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
