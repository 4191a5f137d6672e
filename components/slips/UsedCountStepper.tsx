import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/layout';
import { formatNumber } from '@/utils/text';

interface UsedCountStepperProps {
  usedCount: number;
  onChange: (usedCount: number) => void;
}

export function UsedCountStepper({ usedCount, onChange }: UsedCountStepperProps): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong" style={styles.label}>
        Times used
      </AppText>
      <IconButton
        label="Decrease times used"
        icon="remove-circle-outline"
        variant="plain"
        isDisabled={usedCount === 0}
        onPress={() => onChange(usedCount - 1)}
      />
      <AppText variant="heading" aria-live="polite">
        {formatNumber(usedCount)}
      </AppText>
      <IconButton
        label="Increase times used"
        icon="add-circle-outline"
        variant="plain"
        onPress={() => onChange(usedCount + 1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.tiny,
    paddingRight: SPACING.tiny,
  },
  label: { flex: 1 },
});
