import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { ExerciseControls } from '@/hooks/useExerciseControls';

interface CrisisLineButtonProps {
  controls: ExerciseControls;
}

export function CrisisLineButton({ controls }: CrisisLineButtonProps): ReactElement {
  return (
    <Button
      label="Crisis line"
      variant="secondary"
      icon="call-outline"
      onPress={controls.openCrisisSheet}
    />
  );
}
