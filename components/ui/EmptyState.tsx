import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useTheme } from '@/hooks/useTheme';
import type { FeatureIconName } from '@/types/icons';

import { AppText } from './AppText';
import { FeatureTile } from './IconTile';

interface EmptyStateProps {
  icon: FeatureIconName;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const { tints } = useTheme();
  const size = useIsCompactLayout() ? 76 : 132;
  const cardSize = { width: size * 1.3, height: size * 0.95 };

  return (
    <View style={styles.container}>
      <View style={[styles.artwork, { height: size * 1.35 }]}>
        <View
          style={[
            styles.card,
            cardSize,
            {
              backgroundColor: tints.amber.background,
              transform: [
                { translateX: size * 0.34 },
                { translateY: -size * 0.16 },
                { rotate: '8deg' },
              ],
            },
          ]}
        />
        <View
          style={[
            styles.card,
            cardSize,
            {
              backgroundColor: tints.green.background,
              transform: [
                { translateX: -size * 0.34 },
                { translateY: -size * 0.1 },
                { rotate: '-9deg' },
              ],
            },
          ]}
        />
        <View style={[styles.tile, { borderRadius: size * 0.28 }]}>
          <FeatureTile name={icon} size={size} />
        </View>
      </View>
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      <AppText isMuted isCentered>
        {message}
      </AppText>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.gap, padding: SPACING.gap },
  artwork: { alignItems: 'center', justifyContent: 'center' },
  card: { position: 'absolute', borderRadius: RADIUS.card },
  tile: { boxShadow: '0 6px 18px rgba(10, 18, 27, 0.16)' },
  action: { marginTop: SPACING.tiny, gap: SPACING.small },
});
