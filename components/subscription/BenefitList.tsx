import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FeatureTile } from '@/components/ui/IconTile';
import { SPACING } from '@/constants/layout';
import type { Benefit } from '@/content/subscription';

interface BenefitListProps {
  benefits: Benefit[];
}

export function BenefitList({ benefits }: BenefitListProps): ReactElement {
  return (
    <View style={styles.list}>
      {benefits.map(({ icon, label }) => (
        <View key={icon} style={styles.row}>
          <FeatureTile name={icon} size={36} />
          <AppText variant="smallStrong" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  label: { flex: 1 },
});
