import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { formatRecipient } from '@/domain/draftText';
import type { Draft } from '@/types/draft';

// A long body scrolls inside the card, so that the choices below it stay in view.
const MAX_HEIGHT_RATIO = 0.3;

interface DraftTextCardProps {
  draft: Draft;
}

export function DraftTextCard({ draft }: DraftTextCardProps): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;

  return (
    <Card style={styles.card}>
      <ScrollView
        nestedScrollEnabled
        persistentScrollbar
        style={{ maxHeight }}
        contentContainerStyle={styles.content}
      >
        <AppText variant="caption" isMuted selectable={false}>
          {formatRecipient(draft)}
        </AppText>
        <AppText selectable={false}>{draft.body}</AppText>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  content: { padding: SPACING.card, gap: 6 },
});
