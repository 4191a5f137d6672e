import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { PhotoProgress } from '@/types/backup';
import { formatCount, formatNumber } from '@/utils/text';

interface TransferProgressProps {
  title: string;
  /** Null until the first photo is copied. */
  progress: PhotoProgress | null;
}

export function TransferProgress({ title, progress }: TransferProgressProps): ReactElement {
  const label =
    progress === null
      ? `${title}…`
      : `${title}: ${formatNumber(progress.completedCount)} of ${formatCount(progress.totalCount, 'photo')}`;
  return (
    <Card>
      <AppText variant="smallStrong" maxScale={1.5} aria-hidden>
        {label}
      </AppText>
      <ProgressBar
        label={label}
        value={progress === null ? 0 : progress.completedCount / progress.totalCount}
      />
    </Card>
  );
}
