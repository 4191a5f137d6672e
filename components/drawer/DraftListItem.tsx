import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { FeatureTile, IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACING } from '@/constants/layout';
import { formatParkedTime, formatRecipient } from '@/domain/draftText';
import { getDraftStatus, type DraftStatus } from '@/domain/draftTimer';
import { useAppStore } from '@/hooks/useAppStore';
import type { Draft } from '@/types/draft';

import { CountdownRing } from './CountdownRing';

const SECTION_TITLES: Record<DraftStatus, string> = {
  finished: 'Timer finished',
  running: 'Cooling down',
  released: 'Copied',
};

interface DraftListItemProps {
  draft: Draft;
  previousDraft?: Draft;
  nextDraft?: Draft;
  now: Date;
  onPress: () => void;
}

/** A draft's card, with the heading or the link of its section when it is at the section's edge. */
export function DraftListItem({
  draft,
  previousDraft,
  nextDraft,
  now,
  onPress,
}: DraftListItemProps): ReactElement {
  const uses24HourClock = useAppStore('runtime', (state) => state.systemSettings.uses24HourClock);
  const status = getDraftStatus(draft, now);
  const isSectionStart = !previousDraft || getDraftStatus(previousDraft, now) !== status;
  const isSectionEnd = !nextDraft || getDraftStatus(nextDraft, now) !== status;
  const leading = {
    finished: <IconTile icon="mail-open-outline" tint="green" size={52} />,
    running: <CountdownRing timer={draft} now={now} />,
    released: <IconTile icon="copy-outline" tint="blue" size={52} />,
  }[status];

  return (
    <View style={styles.item}>
      {isSectionStart ? <SectionHeading title={SECTION_TITLES[status]} /> : null}
      <Card style={[styles.card, status === 'finished' && styles.finishedCard]}>
        <ListRow
          title={formatRecipient(draft)}
          subtitle={formatParkedTime(draft, now, uses24HourClock)}
          leading={leading}
          trailing={status === 'finished' ? null : undefined}
          onPress={onPress}
        />
        {status === 'finished' ? (
          <Button
            label="Still want to send?"
            accessibilityLabel={`Still want to send? ${formatRecipient(draft)}`}
            variant="secondary"
            isCompact
            onPress={onPress}
          />
        ) : null}
      </Card>
      {status === 'running' && isSectionEnd ? (
        <ListCard tint="green">
          <ListRow
            title="Breathe while you wait"
            leading={<FeatureTile name="breathing" size={52} />}
            onPress={() => router.navigate('/breathing')}
          />
        </ListCard>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.gap, marginBottom: SPACING.gap },
  card: { gap: 0, paddingTop: 0, paddingBottom: 0 },
  finishedCard: { paddingTop: SPACING.tiny, paddingBottom: SPACING.card },
});
