import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { OUTCOME_CONTENT } from '@/content/outcomes';
import { isFollowUpDue } from '@/domain/followUp';
import { formatWaitingStatus, getFearDate } from '@/domain/followUpText';
import type { FollowUp } from '@/types/followUp';
import { formatMonthDay } from '@/utils/dates';
import { quoteText } from '@/utils/text';

const PREVIEW_LINE_COUNT = 4;

interface EvidenceCardProps {
  followUp: FollowUp;
  now: Date;
  onOpen: () => void;
  /** Shows all of the text, and offers to change an answer. */
  isExpanded?: boolean;
}

export function EvidenceCard({
  followUp,
  now,
  onOpen,
  isExpanded = false,
}: EvidenceCardProps): ReactElement {
  const { id, prediction, outcome, outcomeNote } = followUp;
  const lineCount = isExpanded ? undefined : PREVIEW_LINE_COUNT;
  const answerLabel = outcome === null ? 'Answer' : 'Change answer';

  return (
    <Card style={styles.card}>
      <Touchable onPress={onOpen} style={styles.prediction}>
        <View style={styles.captionRow}>
          <AppText variant="caption" isMuted style={styles.caption}>
            {formatMonthDay(getFearDate(followUp), now)} · I feared
          </AppText>
          <Icon name="chevron-forward" size={16} />
        </View>
        <AppText variant="quote" numberOfLines={lineCount}>
          {quoteText(prediction)}
        </AppText>
      </Touchable>
      <Divider />
      <View style={styles.statusRow}>
        {outcome === null ? (
          <Badge
            label={formatWaitingStatus(followUp, now)}
            icon="time-outline"
            tint={isFollowUpDue(followUp, now) ? 'blue' : undefined}
          />
        ) : (
          <Badge label={OUTCOME_CONTENT[outcome].badgeLabel} tint={OUTCOME_CONTENT[outcome].tint} />
        )}
        {outcome === null || isExpanded ? (
          <View style={styles.answerButton}>
            <Button
              label={answerLabel}
              accessibilityLabel={`${answerLabel}: ${prediction}`}
              variant="link"
              isCompact
              onPress={() => router.navigate(`/follow-up/${id}`)}
            />
          </View>
        ) : null}
      </View>
      {outcomeNote === null ? null : (
        <AppText variant="small" numberOfLines={lineCount} isMuted style={styles.note}>
          {outcomeNote}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, paddingBottom: SPACING.tiny },
  prediction: { gap: 6, paddingTop: SPACING.card, paddingBottom: SPACING.gap },
  captionRow: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TARGET_SIZE,
    marginTop: SPACING.tiny,
  },
  answerButton: { marginHorizontal: -SPACING.gap },
  note: { marginBottom: SPACING.gap },
});
