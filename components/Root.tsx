import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/types/services';

const routes = require.context('../app');

interface RootProps {
  services: Services;
}

export function Root({ services }: RootProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
