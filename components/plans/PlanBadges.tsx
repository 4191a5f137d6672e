import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { getPlanOrigin, type PlanDetail, type PlanOrigin } from '@/domain/plan';

const ORIGIN_LABELS: Record<PlanOrigin, string> = {
  starter: 'Starter',
  editedStarter: 'Edited starter',
  custom: 'Your own',
};

export function PlanBadges({ plan, isShownInSos }: PlanDetail): ReactElement {
  return (
    <View style={styles.row}>
      {isShownInSos ? <Badge label="Shown in SOS" tint="green" icon="checkmark" /> : null}
      <Badge label={ORIGIN_LABELS[getPlanOrigin(plan)]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
