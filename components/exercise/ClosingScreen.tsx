import type { ReactElement, ReactNode } from 'react';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { goBack } from '@/utils/navigation';

import { ExerciseClosing } from './ExerciseClosing';
import { StepButton } from './StepButton';
import { UntimedStepScreen } from './UntimedStepScreen';

interface ClosingScreenProps {
  title: string;
  message: string;
  onRestart: () => void;
  children?: ReactNode;
}

export function ClosingScreen({
  title,
  message,
  onRestart,
  children,
}: ClosingScreenProps): ReactElement {
  return (
    <UntimedStepScreen
      footer={
        <ButtonRow>
          <StepButton stepKey="closing" label="Go again" variant="secondary" onPress={onRestart} />
          <StepButton stepKey="closing" label="Done" onPress={goBack} />
        </ButtonRow>
      }
    >
      <ExerciseClosing title={title} message={message} />
      {children}
    </UntimedStepScreen>
  );
}
