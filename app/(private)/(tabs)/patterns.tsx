import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PatternCharts } from '@/components/patterns/PatternCharts';
import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { TopLevelHeader } from '@/components/ui/TopLevelHeader';
import { SUMMARY_TITLE } from '@/domain/summaryText';
import { useAppStore } from '@/hooks/useAppStore';
import { useReload } from '@/hooks/useReload';
import { formatCount } from '@/utils/text';

export default function PatternsScreen(): ReactElement {
  const { patterns, loadPatterns } = useAppStore('pattern', (state) => state);
  useReload(loadPatterns);

  const subtitle =
    patterns.status === 'ready' && patterns.data.episodeCount > 0
      ? `From your ${formatCount(patterns.data.episodeCount, 'episode')}`
      : 'What your entries show';

  return (
    <Screen header={<TopLevelHeader title="Patterns" subtitle={subtitle} />}>
      <ResourceView resource={patterns} onRetry={loadPatterns}>
        {(data) => (
          <>
            <PatternCharts data={data} />
            <ListCard>
              <ListRow
                title={SUMMARY_TITLE}
                subtitle="Recent weeks on one page"
                leading={<IconTile icon="document-text-outline" tint="blue" />}
                onPress={() => router.navigate('/summary')}
              />
            </ListCard>
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
