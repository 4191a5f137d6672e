import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TintName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  /** Neutral when omitted. */
  tint?: TintName;
  icon?: IconName;
}

export function Badge({ label, tint, icon }: BadgeProps): ReactElement {
  const theme = useTheme();
  const colors = tint ? theme.tints[tint] : { background: theme.surfaceMuted, text: theme.text };

  return (
    <View style={[styles.badge, { backgroundColor: colors.background }]}>
      {icon ? <Icon name={icon} size={14} color={colors.text} /> : null}
      <AppText variant="caption" color={colors.text} maxScale={1.5}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: 10,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.full,
  },
});
