import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ResourceView } from '@/components/ui/ResourceView';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { useAppStore } from '@/hooks/useAppStore';
import { useNow } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecord';
import type { CheckIn } from '@/types/checkIn';
import { formatLocalDate } from '@/utils/dates';

import { CheckInCard } from './CheckInCard';
import { CheckInList } from './CheckInList';
import { CheckInSheet } from './CheckInSheet';
import { MoodCalendar } from './MoodCalendar';

export function CheckInsSection(): ReactElement {
  const now = useNow();
  const listMonthCheckIns = useAppStore('checkIn', (state) => state.listMonthCheckIns);
  const [monthOffset, setMonthOffset] = useState(0);
  const [selectedCheckIn, setSelectedCheckIn] = useState<CheckIn | null>(null);

  const monthStartDate = formatLocalDate(addMonths(startOfMonth(now), monthOffset));
  const { resource, reload } = useRecord(listMonthCheckIns, monthStartDate);

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <CheckInCard />
      {resource.status === 'error' ? null : (
        <MoodCalendar
          monthStartDate={monthStartDate}
          todayDate={formatLocalDate(now)}
          checkIns={resource.status === 'ready' ? resource.data : []}
          onShiftMonth={(monthCount) => setMonthOffset(monthOffset + monthCount)}
          onSelect={setSelectedCheckIn}
        />
      )}
      {monthOffset === 0 ? null : (
        <Button
          label="Back to this month"
          variant="link"
          isCompact
          onPress={() => setMonthOffset(0)}
        />
      )}
      <ResourceView resource={resource} onRetry={reload}>
        {(checkIns) => <CheckInList checkIns={checkIns} onSelect={setSelectedCheckIn} />}
      </ResourceView>
      {selectedCheckIn ? (
        <CheckInSheet checkIn={selectedCheckIn} onClose={() => setSelectedCheckIn(null)} />
      ) : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.gap,
    paddingTop: SPACING.card,
    paddingBottom: SPACING.section,
  },
});
