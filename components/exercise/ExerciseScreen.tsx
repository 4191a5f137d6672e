import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CrisisHelp } from '@/components/crisis/CrisisHelp';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { EXERCISE_GRADIENT, EXERCISE_THEME } from '@/constants/colors';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { useBackPress } from '@/hooks/useBackPress';
import type { ExerciseControls } from '@/hooks/useExerciseControls';
import { ThemeContext } from '@/hooks/useTheme';

import { CrisisLineButton } from './CrisisLineButton';

// The gradient ends above the footer, whose solid background is the gradient's last color.
const GRADIENT_LOCATIONS = [0, 0.8] as const;

interface ExerciseScreenProps {
  controls: ExerciseControls;
  /** Called for Close and for Android's Back. */
  onClose: () => void;
  /** The control in the top right corner. With "pause", footer must hold a CrisisLineButton. */
  cornerAction: 'pause' | 'crisis';
  progress?: ReactNode;
  footer: ReactNode;
  /** A change remounts the content, scrolled to the top. */
  contentKey?: string | number;
  children: ReactNode;
}

/** The full-screen frame of every exercise. Its descendants get the exercise theme. */
export function ExerciseScreen({
  controls,
  onClose,
  cornerAction,
  progress,
  footer,
  contentKey,
  children,
}: ExerciseScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isPaused, setIsPaused } = controls;
  useBackPress(onClose);

  const crisisButton = progress ? (
    <IconButton label="Crisis line" icon="call-outline" onPress={controls.openCrisisSheet} />
  ) : (
    <CrisisLineButton controls={controls} isCompact />
  );

  const header = (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.gap }]}>
      <IconButton label="Close" icon="close" onPress={onClose} />
      <View style={styles.progress}>{progress}</View>
      {cornerAction === 'pause' ? (
        <IconButton
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? 'play' : 'pause'}
          onPress={() => setIsPaused(!isPaused)}
        />
      ) : (
        crisisButton
      )}
    </View>
  );

  return (
    <ThemeContext value={EXERCISE_THEME}>
      <Screen
        backdrop={
          <LinearGradient
            colors={EXERCISE_GRADIENT}
            locations={GRADIENT_LOCATIONS}
            style={StyleSheet.absoluteFill}
          />
        }
        header={header}
        footer={footer}
        contentKey={contentKey}
      >
        {children}
      </Screen>
      {controls.isCrisisSheetOpen ? (
        <Sheet
          title="Talk to someone now"
          subtitle="You don’t need the right words to start."
          onClose={controls.closeCrisisSheet}
        >
          <CrisisHelp />
        </Sheet>
      ) : null}
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingBottom: SPACING.tiny,
  },
  progress: { flex: 1 },
});
