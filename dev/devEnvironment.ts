import { createApiClient } from '@/services/api/apiClient';
import type { Services } from '@/types/services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { z } from 'zod';

import { createDevServices } from './devServices';
import { createFakes, getPersistentStates, type Fakes } from './fakes/createFakes';
import { STORAGE_MODES } from './fakes/faults';
import { applyScenario, SCENARIO_NAMES } from './scenarios/applyScenario';

const previewParametersSchema = z.object({
  scenario: z.enum(SCENARIO_NAMES).optional(),
  now: z.coerce.date().optional(),
  fontScale: z.coerce.number().default(1),
  api: z.enum(['server', 'fake', 'none']).default('server'),
  database: z.enum(STORAGE_MODES).default('ok'),
});

interface DevEnvironment {
  fakes: Fakes;
  services: Services;
}

async function persistFakeStates(fakes: Fakes): Promise<void> {
  for (const [name, state] of Object.entries(getPersistentStates(fakes))) {
    const key = `dev.${name}`;
    state.setState(JSON.parse((await AsyncStorage.getItem(key)) ?? '{}'));
    state.subscribe((value) => void AsyncStorage.setItem(key, JSON.stringify(value)));
  }
}

/** Applies the preview's query parameters once, by removing them from the address. */
async function applyPreviewParameters({ fakes, services }: DevEnvironment): Promise<void> {
  const url = new URL(window.location.href);
  const { scenario, now, fontScale, api, database } = previewParametersSchema.parse(
    Object.fromEntries(url.searchParams),
  );
  Object.keys(previewParametersSchema.shape).forEach((name) => url.searchParams.delete(name));
  window.history.replaceState(null, '', url);

  if (scenario !== undefined) {
    await applyScenario(scenario, services, fakes, now);
  }
  fakes.device.state.setState({ fontScale });
  fakes.faults.setState({ database });
  services.api = { server: services.api, fake: fakes.api, none: createApiClient(undefined) }[api];
}

export async function createDevEnvironment(): Promise<DevEnvironment> {
  const fakes = createFakes();
  const environment = { fakes, services: await createDevServices(fakes) };
  await persistFakeStates(fakes);
  if (Platform.OS === 'web') {
    await applyPreviewParameters(environment);
    window.leewardFakes = fakes;
  }
  return environment;
}
