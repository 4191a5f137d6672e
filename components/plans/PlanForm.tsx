import { useState, type ReactElement } from 'react';

import { CategoryField } from '@/components/episode/CategoryField';
import { PlusOfferScreen } from '@/components/subscription/PlusOffer';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Header } from '@/components/ui/Header';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { areStepsEqual, getStepsError, normalizeSteps } from '@/domain/plan';
import { SOS_PLAN_STEP_COUNT } from '@/domain/sos';
import { useAccess } from '@/hooks/useAccess';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useServices } from '@/hooks/useServices';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { Plan } from '@/types/plan';

import { CategoryHeading } from './CategoryHeading';
import { PlanStepList } from './PlanStepList';

interface PlanFormProps {
  title: string;
  plan: Plan;
  /** Leaves the form. */
  onSaved: () => void;
}

export function PlanForm({ title, plan, onSaved }: PlanFormProps): ReactElement {
  const { generateId } = useServices();
  const canEdit = useAccess('editPlans');
  const savePlan = useAppStore('plan', (state) => state.savePlan);
  const showSnackbar = useSnackbar();
  const [triggerCategory, setTriggerCategory] = useState(plan.triggerCategory);
  const [steps, setSteps] = useState(() => plan.steps.map((text) => ({ id: generateId(), text })));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const stepTexts = steps.map(({ text }) => text);
  const error = getStepsError(stepTexts);
  const hasChanges =
    triggerCategory !== plan.triggerCategory || !areStepsEqual(stepTexts, plan.steps);
  const guard = useLeaveGuard(hasChanges);

  const save = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (error === null) {
      await savePlan({ ...plan, triggerCategory, steps: normalizeSteps(stepTexts) });
      guard.allowLeave();
      onSaved();
      showSnackbar('Saved. SOS will show this plan.');
    }
  });

  const header = <Header title={title} leading="close" />;

  // An edit that began with access can be finished without it.
  if (!canEdit && !hasChanges) {
    return <PlusOfferScreen name="plans" header={header} />;
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          {hasSubmitted && error !== null ? <ErrorNotice message={error} /> : null}
          {save.hasFailed ? <ErrorNotice /> : null}
          <Button label="Save plan" onPress={save.run} isLoading={save.isPending} />
        </>
      }
    >
      {plan.isStarter ? (
        <CategoryHeading category={triggerCategory} />
      ) : (
        <CategoryField
          label="What is it for?"
          value={triggerCategory}
          onChange={setTriggerCategory}
        />
      )}
      <AppText variant="small" isMuted>
        SOS shows the first {SOS_PLAN_STEP_COUNT} steps, so put the ones that help most at the top.
      </AppText>
      <PlanStepList steps={steps} onChange={setSteps} />
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
