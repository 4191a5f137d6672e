import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
  /** Defaults to the row's text. */
  accessibilityLabel?: string;
  onPress: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing = <Icon name="chevron-forward" size={20} />,
  accessibilityLabel,
  onPress,
}: ListRowProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText variant="small" isMuted>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: BUTTON_HEIGHT,
    paddingVertical: SPACING.gap,
  },
  text: { flex: 1 },
});
