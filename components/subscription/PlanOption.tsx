import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Selectable } from '@/components/ui/Selectable';
import { RADIUS } from '@/constants/layout';
import { PERIOD_TEXTS } from '@/content/subscription';
import { useTheme } from '@/hooks/useTheme';
import type { BillingPlan } from '@/types/billing';

interface PlanOptionProps {
  plan: BillingPlan;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ plan, isSelected, onPress }: PlanOptionProps): ReactElement {
  const theme = useTheme();
  const { label, unit } = PERIOD_TEXTS[plan.period];

  return (
    <Selectable
      label={`${label}, ${plan.price} ${unit}`}
      isSelected={isSelected}
      onPress={onPress}
      style={[
        styles.card,
        isSelected && styles.selectedCard,
        { backgroundColor: theme.surface, borderColor: isSelected ? theme.primary : theme.border },
      ]}
    >
      <View style={styles.labelRow}>
        <AppText variant="bodyStrong">{label}</AppText>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? theme.primary : theme.textMuted}
        />
      </View>
      <AppText variant="title">{plan.price}</AppText>
      <AppText variant="small" isMuted>
        {unit}
      </AppText>
    </Selectable>
  );
}

const styles = StyleSheet.create({
  // A long localized price widens the card, which then wraps onto its own row.
  card: {
    flexGrow: 1,
    minWidth: '46%',
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  selectedCard: { borderWidth: 2, paddingHorizontal: 13, paddingVertical: 11 },
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
