import type { ReactElement } from 'react';

import { CrisisHelp } from '@/components/crisis/CrisisHelp';
import { AppText } from '@/components/ui/AppText';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export { RouteErrorBoundary as ErrorBoundary } from '@/components/startup/RouteErrorBoundary';

export default function CrisisScreen(): ReactElement {
  return (
    <Screen header={<Header title="Talk to someone" />}>
      <AppText isMuted>You don’t need the right words to start.</AppText>
      <CrisisHelp />
    </Screen>
  );
}
