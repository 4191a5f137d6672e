import type { StoreApi } from 'zustand';

import type { StoreDependencies } from './dependencies';
import type { EntitlementState } from './entitlementStore';
import type { PreferencesState } from './preferencesStore';
import type { ProfileState } from './profileStore';

/** The dependencies of a store that also reads app-wide state. */
export interface FeatureDependencies extends StoreDependencies {
  profileStore: StoreApi<ProfileState>;
  preferencesStore: StoreApi<PreferencesState>;
  entitlementStore: StoreApi<EntitlementState>;
}
