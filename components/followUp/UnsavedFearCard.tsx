import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useAppStore } from '@/hooks/useAppStore';
import { useReload } from '@/hooks/useReload';
import { useTheme } from '@/hooks/useTheme';

/** Reopens a fear question whose answer was never saved, without showing that answer. */
export function UnsavedFearCard(): ReactElement | null {
  const theme = useTheme();
  const episodeId = useAppStore('episode', (state) => state.unsavedFearEpisodeId);
  useReload(useAppStore('episode', (state) => state.loadUnsavedFear));

  if (episodeId.status !== 'ready' || episodeId.data === null) {
    return null;
  }
  return (
    <ListCard tint="amber">
      <ListRow
        title="Pick up where you left off"
        subtitle="What you were writing is still here"
        leading={<Icon name="create-outline" size={26} color={theme.tints.amber.text} />}
        onPress={() => router.navigate(`/episode/${episodeId.data}/fear`)}
      />
    </ListCard>
  );
}
