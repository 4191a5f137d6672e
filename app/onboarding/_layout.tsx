import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppStore } from '@/hooks/useAppStore';

export { RouteErrorBoundary as ErrorBoundary } from '@/components/startup/RouteErrorBoundary';

export default function OnboardingLayout(): ReactElement {
  const isReady = useAppStore('startup', (state) => state.status === 'ready');
  const hasProfile = useAppStore('profile', (state) => state.profile !== null);

  // Until startup succeeds a profile may exist, and onboarding would overwrite it.
  if (!isReady || hasProfile) {
    return <Redirect href="/" />;
  }
  return <Stack screenOptions={{ headerShown: false }} />;
}
