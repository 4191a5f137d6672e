import type { ReactElement } from 'react';

import { ArticleList } from '@/components/learn/ArticleList';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { TopLevelHeader } from '@/components/ui/TopLevelHeader';
import { useAppStore } from '@/hooks/useAppStore';
import { useReload } from '@/hooks/useReload';

export default function LearnScreen(): ReactElement {
  const { readArticleIds, loadReadArticleIds } = useAppStore('learn', (state) => state);
  useReload(loadReadArticleIds);

  return (
    <Screen header={<TopLevelHeader title="Learn" subtitle="Short reads, every claim sourced" />}>
      {readArticleIds.status === 'error' ? (
        <ErrorState
          title="Your read marks didn’t load"
          message="You can still open the articles."
          onRetry={loadReadArticleIds}
        />
      ) : null}
      {readArticleIds.status === 'loading' ? (
        <Skeleton />
      ) : (
        <ArticleList readIds={readArticleIds.status === 'ready' ? readArticleIds.data : []} />
      )}
    </Screen>
  );
}
