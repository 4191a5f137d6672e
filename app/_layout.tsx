import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppearanceProvider } from '@/components/startup/AppearanceProvider';
import { BackgroundTasks } from '@/components/startup/BackgroundTasks';
import { StoresProvider } from '@/components/startup/StoresProvider';
import { Snackbar } from '@/components/ui/Snackbar';
import { LIGHT_THEME } from '@/constants/colors';
import { useAppFonts } from '@/hooks/useAppFonts';

const SCREEN_OPTIONS = {
  headerShown: false,
  animation: 'fade',
  contentStyle: { backgroundColor: LIGHT_THEME.header },
} as const;

export default function RootLayout(): ReactElement | null {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StoresProvider>
          <AppearanceProvider>
            <StatusBar style="light" />
            <Stack screenOptions={SCREEN_OPTIONS}>
              <Stack.Screen name="(private)" />
              {/* The SOS store holds one episode, so the stack holds one SOS screen. */}
              <Stack.Screen
                name="sos"
                dangerouslySingular
                options={{ animation: 'none', gestureEnabled: false }}
              />
            </Stack>
            <Snackbar />
            <BackgroundTasks />
          </AppearanceProvider>
        </StoresProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
