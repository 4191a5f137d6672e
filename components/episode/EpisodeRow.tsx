import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { CATEGORY_CONTENT } from '@/content/categories';
import { useIsLargeText } from '@/hooks/useTextStyle';
import { useTheme } from '@/hooks/useTheme';
import type { LabeledEpisode } from '@/types/journal';

import { IntensityBadge } from './IntensityBadge';

interface EpisodeRowProps {
  episode: LabeledEpisode;
  timeLabel: string;
  hasExcerpt: boolean;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

/** Draws its own slice of the group's card, since the list virtualizes single rows. */
export function EpisodeRow({
  episode,
  timeLabel,
  hasExcerpt,
  isFirstInGroup,
  isLastInGroup,
}: EpisodeRowProps): ReactElement {
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  const { label, icon, tint } = CATEGORY_CONTENT[episode.category];
  const excerpt = hasExcerpt ? (episode.note ?? episode.fearedOutcome) : null;

  return (
    <View
      style={[
        styles.slice,
        isFirstInGroup && styles.firstSlice,
        isLastInGroup && styles.lastSlice,
        { backgroundColor: theme.surface, borderColor: theme.border },
      ]}
    >
      {isFirstInGroup ? null : <Divider />}
      <Touchable onPress={() => router.navigate(`/episode/${episode.id}`)} style={styles.row}>
        {isLargeText ? null : <IconTile icon={icon} tint={tint} size={44} />}
        <View style={styles.text}>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText variant="small" numberOfLines={3} isMuted>
            {episode.triggerLabel === null ? timeLabel : `${timeLabel} · ${episode.triggerLabel}`}
          </AppText>
          {excerpt === null ? null : (
            <AppText variant="small" numberOfLines={2}>
              {excerpt}
            </AppText>
          )}
        </View>
        <IntensityBadge episode={episode} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { paddingHorizontal: SPACING.card, borderLeftWidth: 1, borderRightWidth: 1 },
  firstSlice: {
    marginTop: SPACING.gap,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastSlice: {
    marginBottom: SPACING.gap,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.gap,
  },
  text: { flex: 1 },
});
