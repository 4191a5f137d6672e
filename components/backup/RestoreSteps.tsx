import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card, ListCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { describeBackupProblem } from '@/content/backup';
import { appendPhotoCount, countCollections } from '@/domain/backup/recordCounts';
import { sumCounts } from '@/domain/counts';
import { useNow } from '@/hooks/useNow';
import type { OpenedBackup } from '@/services/backup/openBackup';
import type { BackupProblem, RestoreReport } from '@/types/backup';
import { formatMonthDay } from '@/utils/dates';
import { formatCount } from '@/utils/text';

import { BackupIntroCard } from './BackupIntroCard';
import { FactRow } from './FactRow';
import { RecordCountCard } from './RecordCountCard';
import { StatusHeading } from './StatusHeading';

export function RestoreStart(): ReactElement {
  return (
    <>
      <BackupIntroCard
        title="Bring your entries back"
        message="Choose a full backup (ZIP) or an export (JSON) that Leeward made, on this phone or another."
      />
      <ListCard>
        <FactRow
          icon="eye-outline"
          title="You look first"
          description="You’ll see what the file holds before anything is added."
        />
        <FactRow
          icon="shield-checkmark-outline"
          title="Nothing you wrote is replaced"
          description="If an entry is in both places, this phone’s version stays."
        />
      </ListCard>
    </>
  );
}

interface RestoreRefusalProps {
  problem: BackupProblem;
}

export function RestoreRefusal({ problem }: RestoreRefusalProps): ReactElement {
  return (
    <>
      <StatusHeading
        icon="alert"
        tint="amber"
        title="That file can’t be restored"
        message={describeBackupProblem(problem)}
      />
      {'detail' in problem ? (
        <Card>
          <AppText variant="caption" role="heading" isMuted>
            Details
          </AppText>
          {problem.kind === 'invalidRecord' && problem.id !== null ? (
            <AppText variant="small" selectable>
              id: {problem.id}
            </AppText>
          ) : null}
          <AppText variant="small" selectable>
            {problem.detail}
          </AppText>
        </Card>
      ) : null}
      <Notice icon="shield-checkmark-outline" message="Nothing on this phone was changed." />
    </>
  );
}

export function RestorePreview({ backup, photos }: OpenedBackup): ReactElement {
  const now = useNow();
  const photoNames = new Set(photos.map(({ fileName }) => fileName));
  const missingPhotoCount = backup.receipts.filter(
    ({ photoUri }) => photoUri !== null && !photoNames.has(photoUri),
  ).length;
  const counts = appendPhotoCount(countCollections(backup), photos.length);
  return (
    <>
      <StatusHeading
        icon="archive"
        tint="blue"
        title={`${formatMonthDay(new Date(backup.exportedAt), now)} backup`}
        message="Restoring adds the entries and profile answers that this phone is missing."
      />
      <RecordCountCard title="In this file" counts={counts} />
      {sumCounts(counts) === 0 ? (
        <Notice message="This file holds a profile and no entries." />
      ) : null}
      {missingPhotoCount > 0 ? (
        <Notice
          icon="image-outline"
          message={`This file leaves out the photo of ${formatCount(missingPhotoCount, 'Receipt')}. Restoring a full backup later adds photos.`}
        />
      ) : null}
    </>
  );
}

export function RestoreResult({
  addedCounts,
  identicalCount,
  conflictCount,
}: RestoreReport): ReactElement {
  const hasAdditions = sumCounts(addedCounts) > 0;
  return (
    <>
      <StatusHeading
        icon="checkmark"
        tint="green"
        title={hasAdditions ? 'Your entries are back' : 'Nothing new to add'}
        message={
          hasAdditions ? 'You’ll find them where you left them.' : 'Your entries are as they were.'
        }
      />
      <RecordCountCard title="Added" counts={addedCounts} />
      {identicalCount + conflictCount > 0 ? (
        <ListCard>
          {identicalCount > 0 ? (
            <FactRow
              icon="checkmark-done-outline"
              title={`${formatCount(identicalCount, 'item was', 'items were')} already here`}
              description="Nothing was added twice."
            />
          ) : null}
          {conflictCount > 0 ? (
            <FactRow
              icon="phone-portrait-outline"
              title={`${formatCount(conflictCount, 'item was', 'items were')} different in the file`}
              description="This phone’s version was kept."
            />
          ) : null}
        </ListCard>
      ) : null}
    </>
  );
}
