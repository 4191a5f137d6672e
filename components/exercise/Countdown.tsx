import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { SECOND_MS } from '@/constants/time';
import { useElapsedMs } from '@/hooks/useElapsedMs';
import type { StepTimer } from '@/hooks/useStepTimer';
import { formatCount } from '@/utils/text';

interface CountdownProps {
  timer: StepTimer;
  durationMs: number;
}

export function Countdown({ timer, durationMs }: CountdownProps): ReactElement {
  const remainingSeconds = Math.round((durationMs - useElapsedMs(timer)) / SECOND_MS);
  const runningText =
    remainingSeconds > 0 ? formatCount(remainingSeconds, 'second') : 'Move on when you’re ready';

  return (
    <AppText variant="bodyStrong" maxScale={1.4} isMuted isCentered>
      {timer.isRunning ? runningText : 'Paused'}
    </AppText>
  );
}
