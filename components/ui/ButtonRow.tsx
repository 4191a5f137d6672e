import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useTextStyle';

/** Gives its children equal widths. With large text they take the width they need and wrap. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) =>
        child ? (
          <View style={isLargeText ? styles.flexibleCell : styles.equalCell}>{child}</View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.gap,
    rowGap: SPACING.small,
  },
  equalCell: { flex: 1 },
  flexibleCell: { flexGrow: 1, flexShrink: 1 },
});
