import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { formatFollowUpSummary } from '@/domain/followUpText';
import { useAppStore } from '@/hooks/useAppStore';
import { useNow } from '@/hooks/useNow';
import { useReload } from '@/hooks/useReload';
import { useTheme } from '@/hooks/useTheme';

/** Shows one due follow-up, without the text of the fear. */
export function FollowUpCard(): ReactElement | null {
  const theme = useTheme();
  const { dueFollowUp, loadDueFollowUp } = useAppStore('followUp', (state) => state);
  const now = useNow();
  useReload(loadDueFollowUp);

  if (dueFollowUp.status === 'error') {
    return <ErrorState title="Follow-ups didn’t load" onRetry={loadDueFollowUp} />;
  }
  if (dueFollowUp.status === 'loading' || dueFollowUp.data === null) {
    return null;
  }
  const followUp = dueFollowUp.data;
  return (
    <ListCard tint="purple">
      <ListRow
        title="What actually happened?"
        subtitle={formatFollowUpSummary(followUp, now)}
        leading={<Icon name="time-outline" size={26} color={theme.tints.purple.text} />}
        onPress={() => router.navigate(`/follow-up/${followUp.id}`)}
      />
    </ListCard>
  );
}
