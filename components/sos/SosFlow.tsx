import { useEffect, useState, type ReactElement } from 'react';

import { useAppStore } from '@/hooks/useAppStore';

import { SosClosing } from './SosClosing';
import { SosSteps } from './SosSteps';

/** One run of SOS. Mounting it starts an episode. */
export function SosFlow(): ReactElement | null {
  const startEpisode = useAppStore('sos', (state) => state.startEpisode);
  const recordActivity = useAppStore('sos', (state) => state.recordActivity);
  const lockCount = useAppStore('lock', (state) => state.lockCount);
  const [isFinished, setIsFinished] = useState(false);
  const finishedEpisode = useAppStore('sos', (state) => (isFinished ? state.episode : null));

  useEffect(startEpisode, [startEpisode]);

  function handleFinish(): void {
    recordActivity();
    setIsFinished(true);
  }

  if (!isFinished) {
    return <SosSteps onFinish={handleFinish} />;
  }
  // The key removes typed text from the screen when the app locks; its stored copy remains.
  return finishedEpisode === null ? null : <SosClosing key={lockCount} episode={finishedEpisode} />;
}
