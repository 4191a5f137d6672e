import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MoodFace } from '@/components/art/MoodFace';
import { AppText } from '@/components/ui/AppText';
import { Card, ListCard } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { MOOD_LABELS } from '@/content/moods';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useReload } from '@/hooks/useReload';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { CheckIn, Mood } from '@/types/checkIn';

import { CheckInSheet } from './CheckInSheet';
import { MoodPicker } from './MoodPicker';

function MoodQuestion(): ReactElement {
  const { screenReader } = useServices();
  const saveTodayMood = useAppStore('checkIn', (state) => state.saveTodayMood);
  const save = useAsyncAction(async (mood: Mood) => {
    await saveTodayMood(mood);
    screenReader.announce('Check-in saved');
  });

  return (
    <Card>
      <AppText variant="heading" role="heading">
        How is today going?
      </AppText>
      <MoodPicker value={null} onChange={save.run} />
      {save.hasFailed ? <ErrorNotice message="That didn’t save. Tap a face to try again." /> : null}
    </Card>
  );
}

interface TodayCheckInProps {
  onEdit: (checkIn: CheckIn) => void;
}

function TodayCheckIn({ onEdit }: TodayCheckInProps): ReactElement {
  const theme = useTheme();
  const todayCheckIn = useAppStore('checkIn', (state) => state.todayCheckIn);
  const loadTodayCheckIn = useAppStore('checkIn', (state) => state.loadTodayCheckIn);
  useReload(loadTodayCheckIn);

  if (todayCheckIn.status === 'loading') {
    return <Card style={styles.placeholder} />;
  }
  if (todayCheckIn.status === 'error') {
    return <ErrorState title="Today’s check-in didn’t load" onRetry={loadTodayCheckIn} />;
  }
  const checkIn = todayCheckIn.data;
  if (checkIn === null) {
    return <MoodQuestion />;
  }
  return (
    <ListCard>
      <ListRow
        title={`Today feels ${MOOD_LABELS[checkIn.mood].toLowerCase()}`}
        subtitle={checkIn.note ?? 'Add a line, if you like.'}
        leading={<MoodFace mood={checkIn.mood} size={48} />}
        trailing={
          <AppText variant="smallStrong" color={theme.primary} maxScale={1.5}>
            Edit
          </AppText>
        }
        onPress={() => onEdit(checkIn)}
      />
    </ListCard>
  );
}

export function CheckInCard(): ReactElement {
  // Held apart from today's check-in, so that an edit in progress survives midnight.
  const [editedCheckIn, setEditedCheckIn] = useState<CheckIn | null>(null);
  return (
    <>
      <TodayCheckIn onEdit={setEditedCheckIn} />
      {editedCheckIn ? (
        <CheckInSheet checkIn={editedCheckIn} onClose={() => setEditedCheckIn(null)} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { height: 138 },
});
