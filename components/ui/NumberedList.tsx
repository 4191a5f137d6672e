import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Circle } from './Circle';

interface NumberedListProps {
  items: string[];
}

export function NumberedList({ items }: NumberedListProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <View key={index} style={styles.row}>
          <Circle size={27} color={theme.sos}>
            <AppText variant="caption" color={theme.onSos} maxScale={1.2}>
              {index + 1}
            </AppText>
          </Circle>
          <AppText variant="article" style={styles.text}>
            {item}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  row: { flexDirection: 'row', gap: SPACING.gap },
  text: { flex: 1 },
});
