import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { HeaderFrame } from './HeaderFrame';
import { IconButton } from './IconButton';
import { SosButton } from './SosButton';

interface TopLevelHeaderProps {
  title: string;
  subtitle: string;
  /** Defaults to the SOS button. */
  action?: ReactNode;
  children?: ReactNode;
}

/** The header of one of the five tabs. */
export function TopLevelHeader({
  title,
  subtitle,
  action = <SosButton />,
  children,
}: TopLevelHeaderProps): ReactElement {
  const theme = useTheme();
  const maxScale = useIsShortScreen() ? 0.9 : 1.15;

  return (
    <HeaderFrame>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="title" role="heading" color={theme.onHeader} maxScale={maxScale}>
            {title}
          </AppText>
          <AppText variant="small" color={theme.onHeaderMuted} maxScale={maxScale}>
            {subtitle}
          </AppText>
        </View>
        {action}
        <IconButton
          label="Settings"
          icon="settings-outline"
          onPress={() => router.navigate('/settings')}
        />
      </View>
      {children}
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  text: { flex: 1 },
});
