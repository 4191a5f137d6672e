import type { ReactElement } from 'react';

import { StepHeading } from '@/components/exercise/StepHeading';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { NumberedList } from '@/components/ui/NumberedList';
import { QuoteCard } from '@/components/ui/QuoteCard';
import { CATEGORY_CONTENT } from '@/content/categories';
import { STARTER_PLANS } from '@/content/starterPlans';
import { SOS_PLAN_STEP_COUNT } from '@/domain/sos';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsUnlocked } from '@/hooks/useIsUnlocked';
import { useTheme } from '@/hooks/useTheme';
import { quoteText } from '@/utils/text';

export function FactsStep(): ReactElement {
  const theme = useTheme();
  const isUnlocked = useIsUnlocked();
  const category = useAppStore('sos', (state) => state.episode?.category ?? 'other');
  const storedPlan = useAppStore('sos', ({ personalData }) =>
    personalData.status === 'ready' ? personalData.data.plan : null,
  );
  const plan =
    isUnlocked && storedPlan?.triggerCategory === category ? storedPlan : STARTER_PLANS[category];
  const { label, fact } = CATEGORY_CONTENT[category];

  return (
    <>
      <StepHeading
        title="What do you know for sure?"
        subtitle={'The feeling is real.\nThe story may be a guess.'}
      />
      <QuoteCard caption="The fact" text={fact} tint="green" isFilled={false} />
      <Card>
        <AppText variant="caption" color={theme.tints.amber.text}>
          Your plan for {category === 'other' ? 'right now' : quoteText(label)}
        </AppText>
        <NumberedList items={plan.steps.slice(0, SOS_PLAN_STEP_COUNT)} />
      </Card>
    </>
  );
}
