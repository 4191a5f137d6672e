import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FeatureTile, IconTile } from '@/components/ui/IconTile';
import { SPACING } from '@/constants/layout';
import { COUNT_LABELS } from '@/content/backup';
import { useIsLargeText } from '@/hooks/useTextStyle';
import type { CountName, RecordCount } from '@/types/backup';
import { formatCount, formatNumber } from '@/utils/text';

const TILE_SIZE = 40;

const TILES: Record<CountName, ReactElement> = {
  episodes: <FeatureTile name="log" size={TILE_SIZE} />,
  evidence: <FeatureTile name="evidence" size={TILE_SIZE} />,
  receipts: <FeatureTile name="receipts" size={TILE_SIZE} />,
  checkIns: <IconTile icon="sunny-outline" tint="amber" size={TILE_SIZE} />,
  drafts: <FeatureTile name="drawer" size={TILE_SIZE} />,
  permissionSlips: <FeatureTile name="slips" size={TILE_SIZE} />,
  plans: <FeatureTile name="plans" size={TILE_SIZE} />,
  safetyPlanItems: <FeatureTile name="safety" size={TILE_SIZE} />,
  customTriggers: <IconTile icon="pricetag-outline" tint="green" size={TILE_SIZE} />,
  articleReads: <FeatureTile name="learn" size={TILE_SIZE} />,
  photos: <IconTile icon="image-outline" tint="blue" size={TILE_SIZE} />,
};

function CountCell({ name, count }: RecordCount): ReactElement {
  const { singular, plural } = COUNT_LABELS[name];
  const width = useIsLargeText() ? '100%' : '50%';
  return (
    <View
      accessible
      role="listitem"
      aria-label={formatCount(count, singular, plural)}
      style={[styles.cell, { width }]}
    >
      {TILES[name]}
      <View style={styles.text}>
        <AppText variant="heading">{formatNumber(count)}</AppText>
        <AppText variant="caption" isMuted>
          {count === 1 ? singular : plural}
        </AppText>
      </View>
    </View>
  );
}

interface RecordCountCardProps {
  title: string;
  counts: RecordCount[];
}

/** Lists the counts above zero. Renders nothing when there are none. */
export function RecordCountCard({ title, counts }: RecordCountCardProps): ReactElement | null {
  const positiveCounts = counts.filter(({ count }) => count > 0);
  if (positiveCounts.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <AppText variant="caption" role="heading" isMuted>
        {title}
      </AppText>
      <View role="list" style={styles.grid}>
        {positiveCounts.map(({ name, count }) => (
          <CountCell key={name} name={name} count={count} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.gap },
  cell: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingRight: SPACING.tiny },
  text: { flex: 1 },
});
