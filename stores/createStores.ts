import type { StoreApi } from 'zustand';

import { createDatabase } from '@/services/database/database';
import type { Services } from '@/types/services';

import { createAccountStore, type AccountState } from './accountStore';
import { createBackupStore, type BackupState } from './backupStore';
import { createBreathingStore, type BreathingState } from './breathingStore';
import { createCheckInStore, type CheckInState } from './checkInStore';
import { createDrawerStore, type DrawerState } from './drawerStore';
import { createEntitlementStore, type EntitlementState } from './entitlementStore';
import { createEpisodeStore, type EpisodeState } from './episodeStore';
import { createEvidenceStore, type EvidenceState } from './evidenceStore';
import { createFollowUpStore, type FollowUpState } from './followUpStore';
import { createLearnStore, type LearnState } from './learnStore';
import { createLockStore, type LockState } from './lockStore';
import { createNotificationStore, type NotificationState } from './notificationStore';
import { createPatternStore, type PatternState } from './patternStore';
import { createPaywallStore, type PaywallState } from './paywallStore';
import { createPermissionSlipStore, type PermissionSlipState } from './permissionSlipStore';
import { createPlanStore, type PlanState } from './planStore';
import { createPreferencesStore, type PreferencesState } from './preferencesStore';
import { createProfileStore, type ProfileState } from './profileStore';
import { createReceiptStore, type ReceiptState } from './receiptStore';
import { createRuntimeStore, type RuntimeState } from './runtimeStore';
import { createSafetyPlanStore, type SafetyPlanState } from './safetyPlanStore';
import { createSnackbarStore, type SnackbarState } from './snackbarStore';
import { createSosStore, type SosState } from './sosStore';
import { createStartupStore, type StartupState } from './startupStore';
import { createSummaryStore, type SummaryState } from './summaryStore';
import { createUnsavedFormStore, type UnsavedFormState } from './unsavedFormStore';

export interface StoreStates {
  runtime: RuntimeState;
  preferences: PreferencesState;
  profile: ProfileState;
  entitlement: EntitlementState;
  lock: LockState;
  startup: StartupState;
  snackbar: SnackbarState;
  unsavedForm: UnsavedFormState;
  sos: SosState;
  notification: NotificationState;
  episode: EpisodeState;
  followUp: FollowUpState;
  evidence: EvidenceState;
  receipt: ReceiptState;
  checkIn: CheckInState;
  pattern: PatternState;
  summary: SummaryState;
  breathing: BreathingState;
  drawer: DrawerState;
  plan: PlanState;
  safetyPlan: SafetyPlanState;
  permissionSlip: PermissionSlipState;
  learn: LearnState;
  paywall: PaywallState;
  account: AccountState;
  backup: BackupState;
}

export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

export function createStores(services: Services): Stores {
  const baseDependencies = { ...services, database: createDatabase(services.openDatabase) };
  const preferencesStore = createPreferencesStore(baseDependencies);
  const profileStore = createProfileStore(baseDependencies);
  const entitlementStore = createEntitlementStore(baseDependencies);
  const dependencies = { ...baseDependencies, preferencesStore, profileStore, entitlementStore };
  const lockStore = createLockStore(dependencies);

  return {
    runtime: createRuntimeStore(dependencies),
    preferences: preferencesStore,
    profile: profileStore,
    entitlement: entitlementStore,
    lock: lockStore,
    startup: createStartupStore(dependencies, lockStore),
    snackbar: createSnackbarStore(),
    unsavedForm: createUnsavedFormStore(dependencies),
    sos: createSosStore(dependencies),
    notification: createNotificationStore(dependencies),
    episode: createEpisodeStore(dependencies),
    followUp: createFollowUpStore(dependencies),
    evidence: createEvidenceStore(dependencies),
    receipt: createReceiptStore(dependencies),
    checkIn: createCheckInStore(dependencies),
    pattern: createPatternStore(dependencies),
    summary: createSummaryStore(dependencies),
    breathing: createBreathingStore(dependencies),
    drawer: createDrawerStore(dependencies),
    plan: createPlanStore(dependencies),
    safetyPlan: createSafetyPlanStore(dependencies),
    permissionSlip: createPermissionSlipStore(dependencies),
    learn: createLearnStore(dependencies),
    paywall: createPaywallStore(dependencies),
    account: createAccountStore(dependencies),
    backup: createBackupStore(dependencies),
  };
}
