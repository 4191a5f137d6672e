import type { ReactElement, ReactNode } from 'react';

import { useExerciseControls } from '@/hooks/useExerciseControls';
import { goBack } from '@/utils/navigation';

import { ExerciseScreen } from './ExerciseScreen';
import { StepTransition } from './StepTransition';

interface UntimedStepScreenProps {
  progress?: ReactNode;
  footer: ReactNode;
  /** A change remounts the content, scrolled to the top. */
  contentKey?: string;
  children: ReactNode;
}

/** A step of an exercise that waits for the user, with Close and Crisis line in the header. */
export function UntimedStepScreen({
  children,
  ...screenProps
}: UntimedStepScreenProps): ReactElement {
  const controls = useExerciseControls();
  return (
    <ExerciseScreen controls={controls} cornerAction="crisis" onClose={goBack} {...screenProps}>
      <StepTransition>{children}</StepTransition>
    </ExerciseScreen>
  );
}
