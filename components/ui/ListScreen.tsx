import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { ScreenFooter } from './ScreenFooter';

interface ListScreenProps {
  header: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** Like Screen, for content that scrolls by itself, such as a PagedListView. */
export function ListScreen({ header, footer, children }: ListScreenProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.fill, { backgroundColor: theme.background }]}>
      {header}
      <View style={styles.fill}>{children}</View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
