import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, DividedRows } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import type { Category } from '@/types/episode';
import type { Plan } from '@/types/plan';

import { CategoryHeading } from './CategoryHeading';
import { PlanBadges } from './PlanBadges';

interface CategoryPlansCardProps {
  category: Category;
  /** The category's plans, starting with the one that SOS shows. */
  plans: Plan[];
}

export function CategoryPlansCard({ category, plans }: CategoryPlansCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <DividedRows>
        <CategoryHeading category={category} />
        {plans.map((plan, index) => (
          <Touchable
            key={plan.id}
            onPress={() => router.navigate(`/plans/${plan.id}`)}
            style={styles.row}
          >
            <View style={styles.text}>
              <AppText numberOfLines={2}>{plan.steps.join(' · ')}</AppText>
              <PlanBadges plan={plan} isShownInSos={index === 0} />
            </View>
            <Icon name="chevron-forward" size={20} />
          </Touchable>
        ))}
        {plans.length === 0 ? (
          <AppText variant="small" isMuted>
            No plan here, so SOS shows the starter steps.
          </AppText>
        ) : null}
      </DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1, gap: SPACING.small },
});
