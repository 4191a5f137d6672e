import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FadeIn } from '@/components/ui/FadeIn';
import { SPACING } from '@/constants/layout';

/** Fades in the content of a step and keeps the screen's column layout. */
export function StepTransition({ children }: PropsWithChildren): ReactElement {
  return <FadeIn style={styles.column}>{children}</FadeIn>;
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: SPACING.gap },
});
