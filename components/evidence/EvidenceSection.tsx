import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FearAccuracyCard } from '@/components/patterns/FearAccuracyCard';
import { PlusOffer } from '@/components/subscription/PlusOffer';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { PagedListView } from '@/components/ui/PagedListView';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACING } from '@/constants/layout';
import { countAnswers } from '@/domain/fearAccuracy';
import { useAccess } from '@/hooks/useAccess';
import { useAppStore } from '@/hooks/useAppStore';
import { useNow } from '@/hooks/useNow';
import { useReload } from '@/hooks/useReload';
import type { FollowUp } from '@/types/followUp';

import { EvidenceCard } from './EvidenceCard';

function getGroupTitle({ outcome }: FollowUp): string {
  return outcome === null ? 'Waiting' : 'Answered';
}

function openDetail({ id, episodeId }: FollowUp): void {
  router.navigate(episodeId === null ? `/evidence/${id}` : `/episode/${episodeId}`);
}

function openNewPrediction(): void {
  router.navigate('/evidence/new');
}

export function EvidenceSection(): ReactElement {
  const { followUps, outcomeCounts, loadEvidence, loadNextPage } = useAppStore(
    'evidence',
    (state) => state,
  );
  const canCreate = useAccess('createCollectionItem');
  const now = useNow();
  const hasItems = followUps.status === 'ready' && followUps.data.items.length > 0;
  useReload(loadEvidence);

  function renderFollowUp(followUp: FollowUp, index: number, items: FollowUp[]): ReactElement {
    const previousItem = items[index - 1];
    const groupTitle = getGroupTitle(followUp);
    const isFirstInGroup = previousItem === undefined || getGroupTitle(previousItem) !== groupTitle;
    return (
      <View style={styles.item}>
        {isFirstInGroup ? <SectionHeading title={groupTitle} /> : null}
        <EvidenceCard followUp={followUp} now={now} onOpen={() => openDetail(followUp)} />
      </View>
    );
  }

  return (
    <>
      <PagedListView
        list={followUps}
        renderItem={renderFollowUp}
        header={
          hasItems && countAnswers(outcomeCounts) > 0 ? (
            <FearAccuracyCard outcomeCounts={outcomeCounts} />
          ) : null
        }
        footer={hasItems && !canCreate ? <PlusOffer name="predictions" /> : null}
        emptyState={
          <EmptyState
            icon="evidence"
            title="Fears, next to the facts"
            message="Name a fear after an episode. Two days later, we ask what actually happened."
            action={
              canCreate ? (
                <Button label="Add a prediction" icon="add" onPress={openNewPrediction} />
              ) : (
                <PlusOffer name="predictions" />
              )
            }
          />
        }
        onRetry={loadEvidence}
        onEndReached={loadNextPage}
      />
      {hasItems && canCreate ? (
        <FloatingButton
          label="Prediction"
          accessibilityLabel="Add a prediction"
          onPress={openNewPrediction}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.gap, marginBottom: SPACING.gap },
});
