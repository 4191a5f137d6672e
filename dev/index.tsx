import '@expo/metro-runtime';

import { Root } from '@/components/Root';
import { registerRootComponent } from 'expo';
import { Suspense, use, useState, type ReactElement } from 'react';

import { createDevEnvironment } from './devEnvironment';
import { DevPanel } from './panel/DevPanel';
import { applyScenario, type ScenarioName } from './scenarios/applyScenario';

const environmentPromise = createDevEnvironment();

function DevApp(): ReactElement | null {
  const { services, fakes } = use(environmentPromise);
  const [isLoadingScenario, setIsLoadingScenario] = useState(false);

  async function loadScenario(name: ScenarioName): Promise<void> {
    setIsLoadingScenario(true);
    await applyScenario(name, services, fakes);
    setIsLoadingScenario(false);
  }

  if (isLoadingScenario) {
    return null;
  }
  return (
    <>
      <Root services={services} />
      <DevPanel fakes={fakes} onLoadScenario={loadScenario} />
    </>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
