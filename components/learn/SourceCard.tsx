import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { Citation } from '@/types/article';

import { MarkerBadge } from './MarkerBadge';

interface SourceCardProps {
  citation: Citation;
  isExpanded: boolean;
  onToggle: () => void;
}

export function SourceCard({ citation, isExpanded, onToggle }: SourceCardProps): ReactElement {
  const theme = useTheme();
  const { id, marker, title, authors, year, venue, limits } = citation;
  const attribution = year === null ? authors : `${authors}, ${year}`;

  return (
    <Card style={isExpanded && [styles.expandedCard, { borderColor: theme.primary }]}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.row}>
        <MarkerBadge marker={marker} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" maxScale={1.5} numberOfLines={isExpanded ? undefined : 2}>
            {title}
          </AppText>
          <AppText variant="small" maxScale={1.5} isMuted>
            {isExpanded ? `${attribution} · ${venue}` : attribution}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
      </Touchable>
      {isExpanded ? (
        <>
          <AppText variant="small">{limits}</AppText>
          <Button
            label="Read the source"
            accessibilityLabel={`Read the source: ${title}`}
            icon="open-outline"
            isCompact
            onPress={() => router.navigate(`/source/${id}`)}
          />
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  expandedCard: { borderWidth: 2, padding: SPACING.card - 1 },
  row: { flexDirection: 'row', gap: 10, minHeight: MIN_TARGET_SIZE },
  text: { flex: 1 },
});
