import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { goBack } from '@/utils/navigation';

import { AppText } from './AppText';
import { HeaderFrame } from './HeaderFrame';
import { IconButton } from './IconButton';
import { SosButton } from './SosButton';

interface HeaderProps {
  title: string;
  leading?: 'back' | 'close' | 'none';
  onLeadingPress?: () => void;
}

/** The header of a stack screen. */
export function Header({
  title,
  leading = 'back',
  onLeadingPress = goBack,
}: HeaderProps): ReactElement {
  const theme = useTheme();
  return (
    <HeaderFrame>
      <View style={styles.row}>
        {leading === 'back' ? (
          <IconButton label="Back" icon="chevron-back" onPress={onLeadingPress} />
        ) : null}
        {leading === 'close' ? (
          <IconButton label="Close" icon="close" onPress={onLeadingPress} />
        ) : null}
        <AppText
          variant="title"
          role="heading"
          color={theme.onHeader}
          maxScale={0.88}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        <SosButton />
      </View>
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  title: { flex: 1 },
});
