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

interface PreviewStep {
  name: 'preview';
  file: PickedFile;
  openedBackup: OpenedBackup;
  hasRestoreFailed: boolean;
}

type RestoreStep =
  | { name: 'start' }
  | { name: 'refused'; problem: BackupProblem }
  | PreviewStep
  | { name: 'report'; report: RestoreReport; mergedProfile: Profile };

interface BackupRestore {
  step: RestoreStep;
  progress: PhotoProgress | null;
  fileSelection: AsyncAction;
  restoration: AsyncAction<[PreviewStep]>;
}

export function useBackupRestore(): BackupRestore {
  const { fileTransfer } = useServices();
  const runOperation = useAppStore('backup', (state) => state.runOperation);
  const answers = useAppStore('profile', selectAnswers);
  const updateAnswers = useAppStore('profile', (state) => state.updateAnswers);
  const [step, setStep] = useState<RestoreStep>({ name: 'start' });
  const [progress, setProgress] = useState<PhotoProgress | null>(null);
  const previewFile = step.name === 'preview' ? step.file : null;

  // Photos are read from the temporary copy, so it lasts as long as its preview.
  useEffect(
    () => (previewFile === null ? undefined : () => ignoreRejection(previewFile.deleteCopy())),
    [previewFile],
  );

  const fileSelection = useAsyncAction(async () => {
    const file = await fileTransfer.pickFile();
    if (file === null) {
      return;
    }
    try {
      const openedBackup = await openBackup(file);
      setStep({ name: 'preview', file, openedBackup, hasRestoreFailed: false });
    } catch (error) {
      ignoreRejection(file.deleteCopy());
      const problem = getBackupProblem(error);
      if (problem === null) {
        throw error;
      }
      setStep({ name: 'refused', problem });
    }
  });

  const restoration = useAsyncAction(async (preview: PreviewStep) => {
    const { openedBackup } = preview;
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
      const problem = getBackupProblem(error);
      setStep(
        problem === null ? { ...preview, hasRestoreFailed: true } : { name: 'refused', problem },
      );
    }
  });

  return { step, progress, fileSelection, restoration };
}
