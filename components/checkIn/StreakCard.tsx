import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { SPACING } from '@/constants/layout';
import { useAppStore } from '@/hooks/useAppStore';
import { useReload } from '@/hooks/useReload';
import { useTextStyle } from '@/hooks/useTextStyle';
import { formatNumber } from '@/utils/text';

import { WeekStrip } from './WeekStrip';

export function StreakCard(): ReactElement | null {
  const { lineHeight } = useTextStyle('title');
  const weekStartsOn = useAppStore('runtime', (state) => state.systemSettings.weekStartsOn);
  const { streak, loadStreak } = useAppStore('checkIn', (state) => state);
  const reloadStreak = useCallback(() => loadStreak(weekStartsOn), [loadStreak, weekStartsOn]);
  useReload(reloadStreak);

  if (streak.status === 'loading') {
    return null;
  }
  if (streak.status === 'error') {
    return <ErrorState title="Your check-in days didn’t load" onRetry={reloadStreak} />;
  }
  const { totalDayCount, weekDays } = streak.data;
  const weekDayCount = weekDays.filter((day) => day.isCheckedIn).length;

  return (
    <Card>
      <View style={styles.header}>
        {totalDayCount > 0 ? (
          <AppText variant="title">
            {formatNumber(totalDayCount)}
            <AppText variant="bodyStrong" style={{ lineHeight }}>
              {totalDayCount === 1 ? ' day checked in' : ' days checked in'}
            </AppText>
          </AppText>
        ) : (
          <AppText variant="bodyStrong">Any day you check in counts</AppText>
        )}
        {weekDayCount > 0 ? (
          <AppText variant="small" isMuted>
            This week: {weekDayCount}/{weekDays.length}
          </AppText>
        ) : null}
      </View>
      <WeekStrip days={weekDays} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
});
