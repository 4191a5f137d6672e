import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useBackupRestore } from '@/hooks/useBackupRestore';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { Profile } from '@/types/profile';

import { RestorePreview, RestoreRefusal, RestoreResult, RestoreStart } from './RestoreSteps';
import { TransferProgress } from './TransferProgress';

interface RestoreFlowProps {
  finishLabel: string;
  /** Receives the file's profile, with the answers given on this phone in place of its own. */
  onFinish: (mergedProfile: Profile) => Promise<void>;
}

export function RestoreFlow({ finishLabel, onFinish }: RestoreFlowProps): ReactElement {
  const { step, progress, fileSelection, restoration } = useBackupRestore();
  const completion = useAsyncAction(onFinish);
  const showSnackbar = useSnackbar();
  useKeepAwake(restoration.isPending);
  usePreventRemove(restoration.isPending, () => showSnackbar('Still restoring. One moment.'));

  function renderFooter(): ReactElement {
    if (step.name === 'report') {
      return (
        <>
          {completion.hasFailed ? (
            <ErrorNotice message="Your profile didn’t save. You can try again." />
          ) : null}
          <Button
            label={finishLabel}
            onPress={() => completion.run(step.mergedProfile)}
            isLoading={completion.isPending}
          />
        </>
      );
    }
    if (restoration.isPending) {
      return <TransferProgress title="Restoring" progress={progress} />;
    }
    return (
      <>
        {fileSelection.hasFailed ? (
          <ErrorNotice message="That file didn’t open. Check that it has downloaded and that your phone has free space." />
        ) : null}
        {step.name === 'preview' && step.hasRestoreFailed ? (
          <ErrorNotice message="That didn’t finish, so no entries were added. Check your phone’s free space and try again." />
        ) : null}
        {step.name === 'preview' ? (
          <Button
            label="Restore"
            onPress={() => restoration.run(step)}
            isDisabled={fileSelection.isPending}
          />
        ) : null}
        <Button
          label={step.name === 'start' ? 'Choose a file' : 'Choose another file'}
          variant={step.name === 'preview' ? 'text' : 'primary'}
          onPress={fileSelection.run}
          isLoading={fileSelection.isPending}
        />
      </>
    );
  }

  return (
    <Screen
      header={
        <Header title="Restore from a file" leading={step.name === 'report' ? 'none' : 'back'} />
      }
      footer={renderFooter()}
      contentKey={step.name}
    >
      {step.name === 'start' ? <RestoreStart /> : null}
      {step.name === 'refused' ? <RestoreRefusal problem={step.problem} /> : null}
      {step.name === 'preview' ? <RestorePreview {...step.openedBackup} /> : null}
      {step.name === 'report' ? <RestoreResult {...step.report} /> : null}
    </Screen>
  );
}
