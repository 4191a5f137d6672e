import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { ExerciseControls } from '@/hooks/useExerciseControls';

interface CrisisLineButtonProps {
  controls: ExerciseControls;
  isCompact?: boolean;
}

export function CrisisLineButton({ controls, isCompact }: CrisisLineButtonProps): ReactElement {
  return (
    <Button
      label="Crisis line"
      variant="secondary"
      icon="call-outline"
      isCompact={isCompact}
      onPress={controls.openCrisisSheet}
    />
  );
}
