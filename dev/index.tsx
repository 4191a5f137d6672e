import '@expo/metro-runtime';

import { Root } from '@/components/Root';
import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';

import { createDevEnvironment } from './devEnvironment';

const environmentPromise = createDevEnvironment();

function DevApp(): ReactElement {
  const environment = use(environmentPromise);
  return <Root services={environment.services} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
