import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FeatureTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useTextStyle';

const NARROW_SCREEN_WIDTH = 360;

const SHORTCUTS = [
  { label: 'Drawer', icon: 'drawer', route: '/drawer' },
  { label: 'Log', icon: 'log', route: '/log' },
  { label: 'Evidence', icon: 'evidence', route: '/journal?section=evidence' },
  { label: 'Receipts', icon: 'receipts', route: '/journal?section=receipts' },
  { label: 'Learn', icon: 'learn', route: '/learn' },
] as const;

export function ShortcutTiles(): ReactElement {
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const singleRowScale = isNarrow ? 0.9 : 1.05;

  return (
    <Card style={styles.card}>
      {SHORTCUTS.map(({ label, icon, route }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={() => router.navigate(route)}
          style={[styles.tile, { width: isLargeText ? '33%' : '20%' }]}
        >
          <FeatureTile name={icon} size={isNarrow ? 46 : 54} />
          <AppText variant="caption" maxScale={isLargeText ? 1.5 : singleRowScale}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 0,
    rowGap: SPACING.gap,
    paddingHorizontal: 6,
    paddingVertical: 14,
  },
  tile: { alignItems: 'center', gap: 6 },
});
