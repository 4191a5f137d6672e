import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { CATEGORY_CONTENT } from '@/content/categories';
import { useIsLargeText } from '@/hooks/useTextStyle';
import type { Category } from '@/types/episode';
import type { Plan } from '@/types/plan';
import { getItemAt } from '@/utils/arrays';

import { PlanBadges } from './PlanBadges';

interface PlanSummaryProps {
  category: Category;
  subtitle: string;
  badges?: ReactNode;
}

function PlanSummary({ category, subtitle, badges }: PlanSummaryProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { label, icon, tint } = CATEGORY_CONTENT[category];

  return (
    <>
      {isLargeText ? null : <IconTile icon={icon} tint={tint} />}
      <View style={styles.content}>
        <View>
          <AppText variant="heading">{label}</AppText>
          <AppText variant="small" isMuted numberOfLines={2}>
            {subtitle}
          </AppText>
        </View>
        {badges}
      </View>
    </>
  );
}

interface CategoryPlansCardProps {
  category: Category;
  /** The category's plans, starting with the one that SOS shows. */
  plans: Plan[];
}

export function CategoryPlansCard({ category, plans }: CategoryPlansCardProps): ReactElement {
  return (
    <ListCard>
      {plans.map((plan, index) => (
        <Touchable
          key={plan.id}
          onPress={() => router.navigate(`/plans/${plan.id}`)}
          style={styles.row}
        >
          <PlanSummary
            category={category}
            subtitle={getItemAt(plan.steps, 0)}
            badges={<PlanBadges plan={plan} isShownInSos={index === 0} />}
          />
          <Icon name="chevron-forward" size={20} />
        </Touchable>
      ))}
      {plans.length === 0 ? (
        <View style={styles.row}>
          <PlanSummary category={category} subtitle="No plan, so SOS shows the starter." />
        </View>
      ) : null}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingVertical: 14 },
  content: { flex: 1, gap: SPACING.small },
});
