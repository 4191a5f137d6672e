import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FeatureIcon } from '@/components/art/FeatureIcon';
import type { TintName } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';
import type { FeatureIconName, IconName } from '@/types/icons';

import { Icon } from './Icon';

const DEFAULT_SIZE = 46;

const FEATURE_TINTS: Record<FeatureIconName, TintName> = {
  breathing: 'green',
  defusion: 'blue',
  drawer: 'purple',
  evidence: 'blue',
  grounding: 'amber',
  learn: 'amber',
  log: 'green',
  patterns: 'green',
  plans: 'blue',
  receipts: 'pink',
  safety: 'pink',
  slips: 'purple',
};

interface TileProps {
  tint: TintName;
  size: number;
  children: ReactNode;
}

export function Tile({ tint, size, children }: TileProps): ReactElement {
  const backgroundColor = useTheme().tints[tint].background;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      {children}
    </View>
  );
}

interface IconTileProps {
  icon: IconName;
  tint: TintName;
  size?: number;
}

export function IconTile({ icon, tint, size = DEFAULT_SIZE }: IconTileProps): ReactElement {
  const theme = useTheme();
  return (
    <Tile tint={tint} size={size}>
      <Icon name={icon} size={size / 2} color={theme.tints[tint].text} />
    </Tile>
  );
}

interface FeatureTileProps {
  name: FeatureIconName;
  size?: number;
}

export function FeatureTile({ name, size = DEFAULT_SIZE }: FeatureTileProps): ReactElement {
  return (
    <Tile tint={FEATURE_TINTS[name]} size={size}>
      <FeatureIcon name={name} size={size * 0.74} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
