import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { describeBackupProblem } from '@/content/backup';
import { useBackupExport } from '@/hooks/useBackupExport';
import type { ExportFormat } from '@/services/backup/exportBackup';

import { TransferProgress } from './TransferProgress';

const FAILURE_MESSAGE = 'The file wasn’t made. Check your phone’s free space and try again.';

interface ExportFooterProps {
  format: ExportFormat;
}

export function ExportFooter({ format }: ExportFooterProps): ReactElement {
  const { state, startExport, cancelExport } = useBackupExport();

  if (state.status === 'exporting') {
    // Cancel is above the progress bar, where the second tap of a double tap cannot reach it.
    return (
      <>
        <Button label="Cancel" variant="text" onPress={cancelExport} />
        <TransferProgress title="Packing" progress={state.progress} />
      </>
    );
  }
  return (
    <>
      {state.status === 'failed' ? (
        <ErrorNotice
          message={state.problem === null ? FAILURE_MESSAGE : describeBackupProblem(state.problem)}
        />
      ) : null}
      {state.status === 'shared' ? (
        <Notice
          tint="green"
          icon="folder-open-outline"
          message="If you chose a place for the file, check that it arrived. Leeward can’t see that from here."
        />
      ) : null}
      <Button
        label={format === 'zip' ? 'Create backup' : 'Export as JSON'}
        icon="share-outline"
        onPress={() => startExport(format)}
      />
    </>
  );
}
