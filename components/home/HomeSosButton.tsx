import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SosButtonArt } from '@/components/art/SosButtonArt';
import { AppText } from '@/components/ui/AppText';
import { Circle } from '@/components/ui/Circle';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useTheme } from '@/hooks/useTheme';
import { openSos } from '@/utils/navigation';

export function HomeSosButton(): ReactElement {
  const theme = useTheme();
  const isShortScreen = useIsShortScreen();

  return (
    <Touchable
      aria-label="SOS. Help me through this"
      onPress={openSos}
      style={[styles.button, { backgroundColor: theme.sos, minHeight: isShortScreen ? 76 : 124 }]}
    >
      <View style={StyleSheet.absoluteFill}>
        <SosButtonArt />
      </View>
      <View style={styles.text}>
        <AppText variant={isShortScreen ? 'display' : 'hero'} color={theme.onSos} maxScale={1}>
          SOS
        </AppText>
        <AppText variant="bodyStrong" color={theme.onSos} maxScale={1.1}>
          Help me through this
        </AppText>
      </View>
      <Circle size={isShortScreen ? 48 : 60} color={theme.onSos}>
        <Icon name="arrow-forward" size={28} color={theme.sos} />
      </Circle>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 22,
    paddingVertical: SPACING.tiny,
    borderRadius: 20,
    overflow: 'hidden',
  },
  text: { flex: 1 },
});
