import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Selectable } from '@/components/ui/Selectable';
import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_INTENSITY } from '@/constants/limits';
import { useTheme } from '@/hooks/useTheme';

const RATINGS = Array.from({ length: MAX_INTENSITY + 1 }, (_, rating) => rating);
const COLUMN_COUNT = 4;
const MAX_GRID_WIDTH = 348;
const GRID_GAP = 13;
const TINT_OPACITY_PER_POINT = 0.022;

interface RatingGridProps {
  /** Explains both ends of the scale. */
  caption: string;
  value?: number | null;
  onSelect: (rating: number) => void;
}

export function RatingGrid({ caption, value = null, onSelect }: RatingGridProps): ReactElement {
  const theme = useTheme();
  const gridWidth = Math.min(useWindowDimensions().width - 2 * SPACING.page, MAX_GRID_WIDTH);
  const size = Math.floor((gridWidth - (COLUMN_COUNT - 1) * GRID_GAP) / COLUMN_COUNT);

  return (
    <View style={styles.container}>
      <View role="radiogroup" aria-label={caption} style={[styles.grid, { width: gridWidth }]}>
        {RATINGS.map((rating) => {
          const isSelected = rating === value;
          const fill = isSelected
            ? { backgroundColor: theme.sos }
            : { backgroundColor: theme.primary, opacity: (rating + 2) * TINT_OPACITY_PER_POINT };
          return (
            <Selectable
              key={rating}
              label={`${rating} out of ${MAX_INTENSITY}`}
              isSelected={isSelected}
              onPress={() => onSelect(rating)}
              style={[styles.rating, { width: size, height: size, borderColor: theme.border }]}
            >
              <View style={[StyleSheet.absoluteFill, fill]} />
              <AppText variant="title" color={isSelected ? theme.onSos : theme.text} maxScale={1.3}>
                {rating}
              </AppText>
            </Selectable>
          );
        })}
      </View>
      <AppText isMuted isCentered maxScale={1.6}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.section,
    paddingBottom: SPACING.section,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: GRID_GAP },
  rating: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.full,
    overflow: 'hidden',
  },
});
