import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SunriseArt } from '@/components/art/SunriseArt';
import { AppText } from '@/components/ui/AppText';
import { ArtHeader } from '@/components/ui/ArtHeader';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SosButton } from '@/components/ui/SosButton';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useIsLargeText } from '@/hooks/useTextStyle';
import { useTheme } from '@/hooks/useTheme';

const LARGE_TEXT_ART_HEIGHT_RATIO = 0.37;

export default function WelcomeScreen(): ReactElement {
  const theme = useTheme();
  const { height } = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const artHeightRatio = isShortScreen ? 0.48 : 0.57;

  return (
    <Screen
      header={
        <ArtHeader
          art={<SunriseArt />}
          height={height * (isLargeText ? LARGE_TEXT_ART_HEIGHT_RATIO : artHeightRatio)}
        >
          <AppText variant="title" color={theme.onHeader} maxScale={1}>
            Leeward
          </AppText>
          <SosButton label="SOS · Help now" />
        </ArtHeader>
      }
      footer={
        <>
          <Button label="Try one breath" onPress={() => router.navigate('/onboarding/breath')} />
          <View style={styles.links}>
            <Button
              label="Skip for now"
              variant="text"
              isCompact={isShortScreen}
              onPress={() => router.navigate('/onboarding/question/triggers')}
            />
            <Button
              label="Restore from a file"
              variant="text"
              isCompact={isShortScreen}
              onPress={() => router.navigate('/onboarding/restore')}
            />
          </View>
        </>
      }
    >
      <AppText variant={isShortScreen ? 'title' : 'display'} role="heading" isCentered>
        A sheltered spot for when rejection hits
      </AppText>
      <AppText isMuted isCentered>
        Made for ADHD minds. No account needed, and what you write stays on your phone.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
