import { useEffect, useRef, useState } from 'react';

import { getBackupProblem } from '@/domain/backup/backupError';
import { exportBackup, type ExportFormat } from '@/services/backup/exportBackup';
import type { BackupProblem, PhotoProgress } from '@/types/backup';
import { ignoreRejection } from '@/utils/promises';

import { useAppStore } from './useAppStore';
import { useAsyncAction } from './useAsyncAction';
import { useKeepAwake } from './useKeepAwake';
import { useIsScreenVisible } from './useScreenVisibility';
import { useServices } from './useServices';

type ExportState =
  | { status: 'idle' | 'shared' }
  | { status: 'exporting'; progress: PhotoProgress | null }
  | { status: 'failed'; problem: BackupProblem | null };

interface BackupExport {
  state: ExportState;
  startExport: (format: ExportFormat) => Promise<void>;
  cancelExport: () => void;
}

export function useBackupExport(): BackupExport {
  const { clock } = useServices();
  const { runOperation, snoozeOffer } = useAppStore('backup', (backupState) => backupState);
  const { profile } = useAppStore('profile', (profileState) => profileState);
  const { entitlement } = useAppStore('entitlement', (entitlementState) => entitlementState);
  const isVisible = useIsScreenVisible();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  useKeepAwake(state.status === 'exporting');

  // The share sheet must never open above SOS or the lock screen.
  useEffect(() => (isVisible ? () => controllerRef.current?.abort() : undefined), [isVisible]);

  const exportAction = useAsyncAction(async (format: ExportFormat) => {
    if (profile === null) {
      throw new Error('startExport requires a profile');
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setState({ status: 'exporting', progress: null });
    try {
      await runOperation((dependencies) =>
        exportBackup(dependencies, {
          format,
          profile,
          entitlement,
          now: clock.getNow(),
          signal,
          onProgress: (progress) => setState({ status: 'exporting', progress }),
        }),
      );
      setState({ status: 'shared' });
      ignoreRejection(snoozeOffer());
    } catch (error) {
      setState(
        signal.aborted
          ? { status: 'idle' }
          : { status: 'failed', problem: getBackupProblem(error) },
      );
    }
  });

  return {
    state,
    startExport: exportAction.run,
    cancelExport: () => controllerRef.current?.abort(),
  };
}
