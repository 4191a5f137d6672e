import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/layout';
import { STORES } from '@/content/subscription';
import type { BillingPeriod } from '@/contract/entitlement';
import { describePlanTerms } from '@/domain/planOffer';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import type { BillingPlan } from '@/types/billing';
import type { IconName } from '@/types/icons';

import { PlanOption } from './PlanOption';

interface TermRowProps {
  icon: IconName;
  text: string;
}

function TermRow({ icon, text }: TermRowProps): ReactElement {
  return (
    <View style={styles.termRow}>
      <Icon name={icon} size={20} />
      <AppText variant="small" isMuted style={styles.termText}>
        {text}
      </AppText>
    </View>
  );
}

interface PlanPickerProps {
  plans: BillingPlan[];
  selectedPlan: BillingPlan;
  onSelect: (period: BillingPeriod) => void;
}

export function PlanPicker({ plans, selectedPlan, onSelect }: PlanPickerProps): ReactElement {
  const storeName = STORES[useServices().billing.storeId].name;
  const now = useNow();

  return (
    <View style={styles.container}>
      <View role="radiogroup" aria-label="Plan" style={styles.options}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.period}
            plan={plan}
            isSelected={plan === selectedPlan}
            onPress={() => onSelect(plan.period)}
          />
        ))}
      </View>
      <TermRow
        icon={selectedPlan.trialDays === null ? 'repeat-outline' : 'notifications-outline'}
        text={describePlanTerms(selectedPlan, now)}
      />
      <TermRow icon="close-circle-outline" text={`Cancel any time in ${storeName}.`} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.small },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginVertical: SPACING.tiny },
  termRow: { flexDirection: 'row', gap: SPACING.small },
  termText: { flex: 1 },
});
