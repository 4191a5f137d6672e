import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';

interface SectionHeadingProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionHeading({ title, trailing }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
    marginTop: SPACING.tiny,
  },
  title: { flexShrink: 1 },
});
