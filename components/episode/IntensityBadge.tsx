import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import type { Episode } from '@/types/episode';

interface IntensityBadgeProps {
  episode: Episode;
}

export function IntensityBadge({ episode }: IntensityBadgeProps): ReactElement | null {
  const { intensityBefore, intensityAfter } = episode;
  if (intensityAfter === null) {
    return intensityBefore === null ? null : (
      <View role="img" aria-label={`Intensity ${intensityBefore}`}>
        <Badge label={String(intensityBefore)} />
      </View>
    );
  }
  const hasDropped = intensityBefore !== null && intensityAfter < intensityBefore;
  return (
    <View
      role="img"
      aria-label={`Intensity from ${intensityBefore ?? 'unrated'} to ${intensityAfter}`}
    >
      <Badge
        label={`${intensityBefore ?? '?'} → ${intensityAfter}`}
        tint={hasDropped ? 'green' : undefined}
      />
    </View>
  );
}
