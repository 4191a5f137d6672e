import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { BreathingSetup } from '@/components/breathing/BreathingSetup';
import { BreathGuide } from '@/components/exercise/BreathGuide';
import { ClosingScreen } from '@/components/exercise/ClosingScreen';
import { TimedStepScreen } from '@/components/exercise/TimedStepScreen';
import { Button } from '@/components/ui/Button';
import { TOOLS } from '@/content/tools';
import { buildBreathingSession, type BreathingSession } from '@/domain/breathingSession';
import { useHaptics } from '@/hooks/useHaptics';

export { RouteErrorBoundary as ErrorBoundary } from '@/components/startup/RouteErrorBoundary';

export default function BreathingScreen(): ReactElement {
  const playHaptic = useHaptics();
  const [session, setSession] = useState<BreathingSession | null>(null);
  const [isFinished, setIsFinished] = useState(false);

  function handleFinish(): void {
    playHaptic('step');
    setSession(null);
    setIsFinished(true);
  }

  if (isFinished) {
    return (
      <ClosingScreen
        title="You made some room"
        message="Let your breath find its own pace. However you feel now is fine."
        onRestart={() => setIsFinished(false)}
      />
    );
  }
  if (session === null) {
    return <BreathingSetup onStart={(settings) => setSession(buildBreathingSession(settings))} />;
  }
  return (
    <TimedStepScreen
      stepIndex={0}
      stepCount={1}
      durationMs={session.durationMs}
      nextLabel="Finish"
      onNext={handleFinish}
      renderContent={(timer) => (
        <>
          <BreathGuide pace={session.pace} breathCount={session.breathCount} timer={timer} />
          <Button
            label="Try grounding instead"
            variant="link"
            isCompact
            onPress={() => router.replace(TOOLS.grounding.route)}
          />
        </>
      )}
    />
  );
}
