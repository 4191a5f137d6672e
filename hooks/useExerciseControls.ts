import { useState } from 'react';

import { useIsScreenActive } from './useScreenVisibility';

export interface ExerciseControls {
  /** False while paused, in the background, under another screen or under the crisis sheet. */
  isRunning: boolean;
  isPaused: boolean;
  isCrisisSheetOpen: boolean;
  setIsPaused: (isPaused: boolean) => void;
  openCrisisSheet: () => void;
  closeCrisisSheet: () => void;
}

export function useExerciseControls(): ExerciseControls {
  const isActive = useIsScreenActive();
  const [isPaused, setIsPaused] = useState(false);
  const [isCrisisSheetOpen, setIsCrisisSheetOpen] = useState(false);

  return {
    isRunning: isActive && !isPaused && !isCrisisSheetOpen,
    isPaused,
    isCrisisSheetOpen,
    setIsPaused,
    openCrisisSheet: () => setIsCrisisSheetOpen(true),
    closeCrisisSheet: () => setIsCrisisSheetOpen(false),
  };
}
