import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PlusOffer } from '@/components/subscription/PlusOffer';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card, Divider } from '@/components/ui/Card';
import { DeleteSheet } from '@/components/ui/DeleteSheet';
import { Header } from '@/components/ui/Header';
import { ErrorNotice } from '@/components/ui/Notice';
import { NumberedList } from '@/components/ui/NumberedList';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { CATEGORY_CONTENT } from '@/content/categories';
import type { PlanDetail } from '@/domain/plan';
import { SOS_PLAN_STEP_COUNT } from '@/domain/sos';
import { useAccess } from '@/hooks/useAccess';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSnackbar } from '@/hooks/useSnackbar';
import { goBack } from '@/utils/navigation';
import { quoteText } from '@/utils/text';

import { CategoryHeading } from './CategoryHeading';
import { PlanBadges } from './PlanBadges';

export function PlanDetailView({ plan, isShownInSos }: PlanDetail): ReactElement {
  const canEdit = useAccess('editPlans');
  const { savePlan, deletePlan } = useAppStore('plan', (state) => state);
  const showSnackbar = useSnackbar();
  const [isDeleting, setIsDeleting] = useState(false);
  const sosSelection = useAsyncAction(() => savePlan(plan));
  const categoryText = quoteText(CATEGORY_CONTENT[plan.triggerCategory].label);

  async function handleDelete(): Promise<void> {
    await deletePlan(plan.id);
    goBack();
    showSnackbar('Plan deleted');
  }

  return (
    <Screen
      header={<Header title="Your plan" />}
      footer={
        canEdit ? (
          <Button
            label="Edit steps"
            icon="create-outline"
            onPress={() => router.navigate(`/plans/${plan.id}/edit`)}
          />
        ) : null
      }
    >
      <Card style={styles.card}>
        <CategoryHeading category={plan.triggerCategory} />
        <Divider />
        <NumberedList items={plan.steps} />
        <PlanBadges plan={plan} isShownInSos={isShownInSos} />
      </Card>
      <AppText variant="small" isMuted>
        {isShownInSos
          ? `When you pick ${categoryText} in SOS, it shows up to ${SOS_PLAN_STEP_COUNT} steps from the top of this plan.`
          : `SOS shows another plan for ${categoryText} right now.`}
      </AppText>
      {sosSelection.hasFailed ? (
        <ErrorNotice message="That didn’t save. You can try again." />
      ) : null}
      {canEdit && !isShownInSos ? (
        <Button
          label="Show this one in SOS"
          icon="checkmark"
          variant="secondary"
          onPress={sosSelection.run}
          isLoading={sosSelection.isPending}
        />
      ) : null}
      {canEdit ? null : <PlusOffer name="plans" />}
      <ButtonRow>
        {canEdit ? (
          <Button
            label="Duplicate"
            icon="copy-outline"
            variant="secondary"
            isCompact
            onPress={() => router.navigate(`/plans/${plan.id}/duplicate`)}
          />
        ) : null}
        <Button
          label="Delete"
          icon="trash-outline"
          variant="secondary"
          isCompact
          onPress={() => setIsDeleting(true)}
        />
      </ButtonRow>
      {isDeleting ? (
        <DeleteSheet
          title="Delete this plan?"
          message={`Anything you wrote in it is erased. For ${categoryText}, SOS will show your latest other plan, or else the starter steps.`}
          confirmLabel="Delete plan"
          onConfirm={handleDelete}
          onClose={() => setIsDeleting(false)}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.card },
});
