import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Countdown } from '@/components/exercise/Countdown';
import { StepHeading } from '@/components/exercise/StepHeading';
import { RingedCircle } from '@/components/ui/Circle';
import { Icon } from '@/components/ui/Icon';
import { QuoteCard } from '@/components/ui/QuoteCard';
import { SPACING } from '@/constants/layout';
import { getStepDurationMs } from '@/domain/skills';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { StepTimer } from '@/hooks/useStepTimer';
import { useTheme } from '@/hooks/useTheme';
import type { PromptStep } from '@/types/skill';

interface PromptGuideProps {
  step: PromptStep;
  timer: StepTimer;
}

export function PromptGuide({ step, timer }: PromptGuideProps): ReactElement {
  const theme = useTheme();
  const circleSize = useIsCompactLayout() ? 96 : 210;

  return (
    <>
      <StepHeading title={step.title} subtitle={step.instruction} />
      <View style={styles.timer}>
        <RingedCircle size={circleSize} color={theme.primary}>
          <Icon name={step.icon} size={circleSize / 4} color={theme.onPrimary} />
        </RingedCircle>
        <Countdown timer={timer} durationMs={getStepDurationMs(step) ?? 0} />
      </View>
      {step.example ? (
        <QuoteCard caption="For example" text={step.example} tint="green" isFilled={false} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  timer: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.small },
});
