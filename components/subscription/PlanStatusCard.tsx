import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/Card';
import type { TintName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { SubscriptionPhase } from '@/domain/subscriptionSummary';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useSubscription } from '@/hooks/useSubscription';

import { PlusIcon } from './PlusIcon';

const BADGES: Partial<Record<SubscriptionPhase, { label: string; tint?: TintName }>> = {
  trial: { label: 'Trial', tint: 'green' },
  active: { label: 'Active', tint: 'green' },
  gracePeriod: { label: 'Payment due', tint: 'amber' },
  canceled: { label: 'Canceled' },
};

export function PlanStatusCard(): ReactElement {
  const { phase, headline, details } = useSubscription();
  const isCompact = useIsCompactLayout();
  const badge = BADGES[phase];

  return (
    <ListCard>
      <View style={styles.summary}>
        {isCompact ? null : <PlusIcon />}
        <View style={styles.summaryText}>
          <View style={styles.spreadRow}>
            <AppText variant="quote" role="heading">
              {phase === 'free' ? 'Leeward' : 'Leeward Plus'}
            </AppText>
            {badge ? <Badge {...badge} /> : null}
          </View>
          <AppText variant="small" isMuted>
            {headline}
          </AppText>
        </View>
      </View>
      {details.map(({ label, value }) => (
        <View key={label} accessible style={[styles.spreadRow, styles.detail]}>
          <AppText variant="small" isMuted>
            {label}
          </AppText>
          <AppText variant="smallStrong">{value}</AppText>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.card,
  },
  summaryText: { flex: 1 },
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  detail: { paddingVertical: SPACING.gap },
});
