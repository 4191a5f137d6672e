import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { BreathPace, BreathPhase } from '@/domain/breath';
import { useBreathState } from '@/hooks/useBreathState';
import { useHaptics } from '@/hooks/useHaptics';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useServices } from '@/hooks/useServices';
import type { StepTimer } from '@/hooks/useStepTimer';

import { BreathWave } from './BreathWave';

const PHASE_TEXT: Record<BreathPhase, { title: string; hint: string }> = {
  inhale: { title: 'Breathe in', hint: 'Follow the light up.' },
  hold: { title: 'Hold', hint: 'Easy does it.' },
  exhale: { title: 'Breathe out', hint: 'Slow and easy, all the way down.' },
};
const PAUSED_TEXT = { title: 'Paused', hint: 'Take your time.' };

interface BreathGuideProps {
  /** Must keep its identity between renders. */
  pace: BreathPace;
  breathCount: number;
  timer: StepTimer;
}

/** The wave, with a heading, a haptic and an announcement for each phase. */
export function BreathGuide({ pace, breathCount, timer }: BreathGuideProps): ReactElement {
  const { screenReader } = useServices();
  const playHaptic = useHaptics();
  const isShortScreen = useIsShortScreen();
  const { phase, breathIndex } = useBreathState(pace, timer);
  const { title, hint } = timer.isRunning ? PHASE_TEXT[phase] : PAUSED_TEXT;

  useEffect(() => {
    if (timer.isRunning) {
      playHaptic(phase);
      screenReader.announce(PHASE_TEXT[phase].title);
    }
  }, [phase, playHaptic, screenReader, timer.isRunning]);

  return (
    <View style={styles.container}>
      <View>
        <AppText variant={isShortScreen ? 'display' : 'hero'} role="heading" isCentered>
          {title}
        </AppText>
        <AppText variant={isShortScreen ? 'body' : 'article'} maxScale={1.1} isMuted isCentered>
          {hint}
        </AppText>
      </View>
      <BreathWave pace={pace} timer={timer} />
      <AppText variant="bodyStrong" maxScale={1.4} isMuted isCentered>
        {breathIndex < breathCount
          ? `Breath ${breathIndex + 1} of ${breathCount}`
          : 'Move on when you’re ready'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'space-around' },
});
