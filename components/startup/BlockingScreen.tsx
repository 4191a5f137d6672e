import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalmSeaArt } from '@/components/art/CalmSeaArt';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HeaderFrame } from '@/components/ui/HeaderFrame';
import { Screen } from '@/components/ui/Screen';
import { FIXED_BAR_MAX_SCALE } from '@/constants/fonts';
import { SPACING } from '@/constants/layout';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useTheme } from '@/hooks/useTheme';
import { openSos } from '@/utils/navigation';

import { CrisisLinesButton } from '../crisis/CrisisLinesButton';

interface BlockingScreenProps {
  title: string;
  message: string;
  actions: ReactNode;
}

/** Replaces the private screens while they cannot be shown. SOS stays one tap away. */
export function BlockingScreen({ title, message, actions }: BlockingScreenProps): ReactElement {
  const theme = useTheme();
  const isShortScreen = useIsShortScreen();

  return (
    <Screen
      header={
        <HeaderFrame>
          <View style={styles.headerRow}>
            <AppText variant="title" color={theme.onHeader} maxScale={FIXED_BAR_MAX_SCALE}>
              Leeward
            </AppText>
            <CrisisLinesButton />
          </View>
        </HeaderFrame>
      }
      footer={
        <>
          {actions}
          <Button label="Go to SOS" variant="sos" onPress={openSos} />
        </>
      }
    >
      <View style={styles.content}>
        <CalmSeaArt size={isShortScreen ? 88 : 168} />
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        <AppText isMuted isCentered>
          {message}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.gap },
});
