import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { openSos } from '@/utils/navigation';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SosButtonProps {
  label?: string;
}

export function SosButton({ label = 'SOS' }: SosButtonProps): ReactElement {
  const theme = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={openSos}
      style={[styles.button, { backgroundColor: theme.sos }]}
    >
      <AppText variant="heading" color={theme.onSos} maxScale={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    height: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.card,
    borderRadius: RADIUS.full,
  },
});
