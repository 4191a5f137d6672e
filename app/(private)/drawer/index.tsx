import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { DraftListItem } from '@/components/drawer/DraftListItem';
import { DraftSheet } from '@/components/drawer/DraftSheet';
import { NotificationOffer } from '@/components/notifications/NotificationOffer';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/ListScreen';
import { Notice } from '@/components/ui/Notice';
import { PagedListView } from '@/components/ui/PagedListView';
import { DRAFT_FORM, hasDraftText } from '@/domain/draftForm';
import { getDraftStatus } from '@/domain/draftTimer';
import { useAppStore } from '@/hooks/useAppStore';
import { useCountdownNow } from '@/hooks/useCountdownNow';
import { useRecord } from '@/hooks/useRecord';
import { useReload } from '@/hooks/useReload';

export default function DrawerScreen(): ReactElement {
  const { drafts, loadDrafts, loadNextPage } = useAppStore('drawer', (state) => state);
  const readValues = useAppStore('unsavedForm', (state) => state.readValues);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isOfferDismissed, setIsOfferDismissed] = useState(false);
  useReload(loadDrafts);

  const loadedDrafts = drafts.status === 'ready' ? drafts.data.items : [];
  const now = useCountdownNow(loadedDrafts);
  const selectedDraft = loadedDrafts.find((draft) => draft.id === selectedId);
  const hasRunningTimer = loadedDrafts.some((draft) => getDraftStatus(draft, now) === 'running');
  const unsavedForm = useRecord(readValues, DRAFT_FORM).resource;
  const hasUnsavedText =
    unsavedForm.status === 'ready' && unsavedForm.data !== null && hasDraftText(unsavedForm.data);

  return (
    <ListScreen
      header={<Header title="The Drawer" />}
      footer={
        <Button
          label={hasUnsavedText ? 'Keep writing' : 'Write it out'}
          icon="create-outline"
          onPress={() => router.navigate('/drawer/new')}
        />
      }
    >
      <PagedListView
        list={drafts}
        onRetry={loadDrafts}
        onEndReached={loadNextPage}
        header={
          <>
            {loadedDrafts.length > 0 ? (
              <AppText isMuted>Say all of it here. Nothing is ever sent.</AppText>
            ) : null}
            {hasUnsavedText ? (
              <Notice icon="create-outline" message="A message you started isn’t parked yet." />
            ) : null}
            {hasRunningTimer && !isOfferDismissed ? (
              <NotificationOffer
                reason="Leeward can tell you when a timer ends, so you can put the phone down."
                onDismiss={() => setIsOfferDismissed(true)}
              />
            ) : null}
          </>
        }
        emptyState={
          <EmptyState
            icon="drawer"
            title="Say all of it here"
            message="Write the message you want to send, park it, and decide later. Nothing is ever sent."
          />
        }
        renderItem={(draft, index, items) => (
          <DraftListItem
            draft={draft}
            previousDraft={items[index - 1]}
            nextDraft={items[index + 1]}
            now={now}
            onPress={() => setSelectedId(draft.id)}
          />
        )}
      />
      {selectedDraft ? (
        <DraftSheet draft={selectedDraft} now={now} onClose={() => setSelectedId(null)} />
      ) : null}
    </ListScreen>
  );
}
