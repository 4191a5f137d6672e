import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DividedRows } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.section, { backgroundColor: theme.surface, borderColor: theme.border }]}>
      <AppText variant="caption" role="heading" isMuted>
        {title}
      </AppText>
      <DividedRows>{children}</DividedRows>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    marginHorizontal: -SPACING.page,
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
});
