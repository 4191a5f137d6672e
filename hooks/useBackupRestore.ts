import { useEffect, useState } from 'react';

import { getBackupProblem } from '@/domain/backup/backupError';
import { fillEmptyAnswers } from '@/domain/backup/merge';
import { openBackup, type OpenedBackup } from '@/services/backup/openBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { selectAnswers } from '@/stores/profileStore';
import type { BackupProblem, PhotoProgress, RestoreReport } from '@/types/backup';
import type { PickedFile } from '@/types/fileTransfer';
import type { Profile } from '@/types/profile';
import { ignoreRejection } from '@/utils/promises';

import { useAppStore } from './useAppStore';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useServices } from './useServices';

type RestoreStep =
  | { name: 'start' }
  | { name: 'refused'; problem: BackupProblem }
  | { name: 'preview'; file: PickedFile; openedBackup: OpenedBackup }
  | { name: 'report'; report: RestoreReport; mergedProfile: Profile };

interface BackupRestore {
  step: RestoreStep;
  progress: PhotoProgress | null;
  fileSelection: AsyncAction;
  restoration: AsyncAction<[OpenedBackup]>;
}

export function useBackupRestore(): BackupRestore {
  const { fileTransfer } = useServices();
  const runOperation = useAppStore('backup', (state) => state.runOperation);
  const answers = useAppStore('profile', selectAnswers);
  const updateAnswers = useAppStore('profile', (state) => state.updateAnswers);
  const [step, setStep] = useState<RestoreStep>({ name: 'start' });
  const [progress, setProgress] = useState<PhotoProgress | null>(null);

  // Photos are read from the temporary copy, so it lasts as long as its preview.
  useEffect(
    () => (step.name === 'preview' ? () => ignoreRejection(step.file.deleteCopy()) : undefined),
    [step],
  );

  /** Shows a problem in the file. Rethrows any other error, which a retry may resolve. */
  function handleError(error: unknown): void {
    const problem = getBackupProblem(error);
    if (problem === null) {
      throw error;
    }
    setStep({ name: 'refused', problem });
  }

  const fileSelection = useAsyncAction(async () => {
    const file = await fileTransfer.pickFile();
    if (file === null) {
      return;
    }
    try {
      setStep({ name: 'preview', file, openedBackup: await openBackup(file) });
    } catch (error) {
      ignoreRejection(file.deleteCopy());
      handleError(error);
    }
  });

  const restoration = useAsyncAction(async (openedBackup: OpenedBackup) => {
    const { profile } = openedBackup.backup;
    const mergedAnswers = fillEmptyAnswers(answers, profile);
    setProgress(null);
    try {
      const report = await runOperation((dependencies) =>
        restoreBackup(dependencies, openedBackup, {
          beforeCommit: () => updateAnswers(mergedAnswers),
          onProgress: setProgress,
        }),
      );
      setStep({ name: 'report', report, mergedProfile: { ...profile, ...mergedAnswers } });
    } catch (error) {
      handleError(error);
    }
  });

  return { step, progress, fileSelection, restoration };
}
