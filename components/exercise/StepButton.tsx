import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useAnswerGuard } from '@/hooks/useAnswerGuard';

interface StepButtonProps extends ComponentProps<typeof Button> {
  stepKey: string | number;
}

/** A button that ends a step. It ignores the second tap of a double tap on the previous step. */
export function StepButton({ stepKey, onPress, ...buttonProps }: StepButtonProps): ReactElement {
  const canAnswer = useAnswerGuard(stepKey);

  function handlePress(): void {
    if (canAnswer()) {
      onPress();
    }
  }

  return <Button {...buttonProps} onPress={handlePress} />;
}
