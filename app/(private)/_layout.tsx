import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FailureScreen } from '@/components/startup/FailureScreen';
import { LockScreen } from '@/components/startup/LockScreen';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsUnlocked } from '@/hooks/useIsUnlocked';
import { ScreenHiddenContext } from '@/hooks/useScreenVisibility';
import { useTheme } from '@/hooks/useTheme';

export { RouteErrorBoundary as ErrorBoundary } from '@/components/startup/RouteErrorBoundary';

export const unstable_settings = { anchor: '(tabs)' };

export default function PrivateLayout(): ReactElement {
  const theme = useTheme();
  const { status, retryLoad } = useAppStore('startup', (state) => state);
  const hasProfile = useAppStore('profile', (state) => state.profile !== null);
  const isUnlocked = useIsUnlocked();

  if (status === 'loading') {
    return (
      <Screen header={<Header title="Leeward" leading="none" />}>
        <Skeleton />
      </Screen>
    );
  }
  if (status === 'error') {
    return <FailureScreen title="Your entries didn’t load" onRetry={retryLoad} />;
  }
  if (!hasProfile) {
    return <Redirect href="/onboarding" />;
  }

  // The stack stays mounted while locked, which preserves the open screen and its input.
  return (
    <>
      <View style={isUnlocked ? styles.visible : styles.hidden}>
        <ScreenHiddenContext value={!isUnlocked}>
          <Stack
            screenOptions={{
              headerShown: false,
              contentStyle: { backgroundColor: theme.background },
            }}
          />
        </ScreenHiddenContext>
      </View>
      {isUnlocked ? null : <LockScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
