import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { Summary } from '@/types/summary';

interface ShareSummaryButtonProps {
  summary: Summary;
}

export function ShareSummaryButton({ summary }: ShareSummaryButtonProps): ReactElement {
  const shareSummary = useAppStore('summary', (state) => state.shareSummary);
  const share = useAsyncAction(() => shareSummary(summary));

  return (
    <>
      {share.hasFailed ? (
        <ErrorNotice message="The file couldn’t be shared. Check that your phone has free space, then try again." />
      ) : null}
      <Button
        label="Share as a text file"
        icon="share-outline"
        onPress={share.run}
        isLoading={share.isPending}
      />
    </>
  );
}
