import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/layout';
import type { IconName } from '@/types/icons';

interface FactRowProps {
  icon: IconName;
  title: string;
  description: string;
}

/** A row of a ListCard that explains something and has no action. */
export function FactRow({ icon, title, description }: FactRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="small" isMuted>
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.gap,
  },
  text: { flex: 1 },
});
