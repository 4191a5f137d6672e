import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CalmSeaArt } from '@/components/art/CalmSeaArt';
import { FadeIn } from '@/components/ui/FadeIn';
import { SPACING } from '@/constants/layout';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

import { StepHeading } from './StepHeading';

interface ExerciseClosingProps {
  title: string;
  message: string;
}

export function ExerciseClosing({ title, message }: ExerciseClosingProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  return (
    <FadeIn style={styles.container}>
      <CalmSeaArt size={isShortScreen ? 120 : 200} />
      <StepHeading title={title} subtitle={message} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.gap },
});
