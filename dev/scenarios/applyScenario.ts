import { DAY_MS } from '@/constants/time';
import { resetTables } from '@/services/database/backupRepository';
import { createDatabase } from '@/services/database/database';
import { removeAllStoredValues } from '@/services/storedValue';
import { createProfileStore, EMPTY_ANSWERS } from '@/stores/profileStore';
import type { SqlConnection } from '@/types/database';
import type { ProfileAnswers } from '@/types/profile';
import type { Services } from '@/types/services';

import { insertGeneratedEntries } from './generatedEntries';
import { insertSampleEntries, SAMPLE_ANSWERS, SAMPLE_DAY_COUNT } from './sampleEntries';
import { getPersistentStates, type Fakes } from '../fakes/createFakes';

export const SCENARIO_NAMES = [
  'fresh',
  'onboarded',
  'trial',
  'sample',
  'expired',
  'small',
  'large',
] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

interface Scenario {
  answers?: ProfileAnswers;
  subscription?: 'trial' | 'expired';
  insertEntries?: (connection: SqlConnection, now: Date) => Promise<void>;
}

const SCENARIOS: Record<ScenarioName, Scenario> = {
  fresh: {},
  onboarded: { answers: EMPTY_ANSWERS },
  trial: { answers: EMPTY_ANSWERS, subscription: 'trial' },
  sample: { answers: SAMPLE_ANSWERS, subscription: 'trial', insertEntries: insertSampleEntries },
  expired: { answers: SAMPLE_ANSWERS, subscription: 'expired', insertEntries: insertSampleEntries },
  small: {
    answers: SAMPLE_ANSWERS,
    subscription: 'trial',
    insertEntries: (connection, now) => insertGeneratedEntries(connection, now, 100),
  },
  large: {
    answers: SAMPLE_ANSWERS,
    subscription: 'trial',
    insertEntries: (connection, now) => insertGeneratedEntries(connection, now, 10_000),
  },
};

/** Replaces all stored data. Call it while the app is not mounted. */
export async function applyScenario(
  name: ScenarioName,
  services: Services,
  fakes: Fakes,
  now: Date = new Date(),
): Promise<void> {
  const { answers, subscription, insertEntries } = SCENARIOS[name];
  for (const state of [fakes.faults, ...Object.values(getPersistentStates(fakes))]) {
    state.setState(state.getInitialState());
  }
  fakes.clock.advanceBy(now.getTime() - Date.now());

  const database = createDatabase(services.openDatabase);
  await database.write(async (connection) => {
    await resetTables(connection);
    await insertEntries?.(connection, now);
  });
  database.disconnect();

  await removeAllStoredValues(services.keyValueStorage);
  if (answers !== undefined) {
    const ageMs = insertEntries === undefined ? 0 : SAMPLE_DAY_COUNT * DAY_MS;
    const onboardedAt = new Date(now.getTime() - ageMs).toISOString();
    const profile = {
      ...answers,
      id: services.generateId(),
      onboardedAt,
      disclaimerAcceptedAt: onboardedAt,
    };
    await createProfileStore(services).getState().saveProfile(profile);
  }
  if (insertEntries !== undefined) {
    fakes.notifier.state.setState({ permission: 'granted' });
  }
  if (subscription !== undefined) {
    fakes.billing.startTrial();
  }
  if (subscription === 'expired') {
    fakes.billing.expireSubscription();
  }
}
