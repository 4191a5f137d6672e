import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { PlusOfferScreen } from '@/components/subscription/PlusOffer';
import { ShareSummaryButton } from '@/components/summary/ShareSummaryButton';
import { SummaryPreview } from '@/components/summary/SummaryPreview';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { OptionCard } from '@/components/ui/OptionCard';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { buildSummary } from '@/domain/summary';
import { SUMMARY_TITLE } from '@/domain/summaryText';
import { useAccess } from '@/hooks/useAccess';
import { useAppStore } from '@/hooks/useAppStore';
import { useRecord } from '@/hooks/useRecord';

const PERIOD_OPTIONS = [2, 4, 12].map((value) => ({ value, label: `${value} weeks` }));
const DEFAULT_WEEK_COUNT = 4;

export default function SummaryScreen(): ReactElement {
  const canViewPatterns = useAccess('viewPatterns');
  const uses24HourClock = useAppStore('runtime', (state) => state.systemSettings.uses24HourClock);
  const readSummaryData = useAppStore('summary', (state) => state.readSummaryData);
  const [weekCount, setWeekCount] = useState(DEFAULT_WEEK_COUNT);
  const [areNotesIncluded, setAreNotesIncluded] = useState(false);
  const { resource, reload } = useRecord(readSummaryData, weekCount);

  const header = <Header title={SUMMARY_TITLE} />;
  if (!canViewPatterns) {
    return <PlusOfferScreen name="summary" header={header} />;
  }
  const summary =
    resource.status === 'ready'
      ? buildSummary(resource.data, { areNotesIncluded, uses24HourClock })
      : null;

  return (
    <Screen header={header} footer={summary ? <ShareSummaryButton summary={summary} /> : null}>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={weekCount}
        onChange={setWeekCount}
      />
      <ResourceView resource={resource} onRetry={reload}>
        {() =>
          summary ? (
            <>
              <OptionCard
                role="checkbox"
                label="Include my notes"
                description="Adds your notes and fears at the end. Drawer drafts are never included."
                isSelected={areNotesIncluded}
                onPress={() => setAreNotesIncluded(!areNotesIncluded)}
              />
              <SummaryPreview summary={summary} />
            </>
          ) : (
            <EmptyState
              icon="log"
              title="Nothing in these weeks"
              message="Episodes, answered fears and check-ins show up here."
              action={<Button label="Log an episode" onPress={() => router.navigate('/log')} />}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}
