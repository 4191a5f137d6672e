import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SPACING } from '@/constants/layout';
import { DISCLAIMER_POINTS } from '@/content/disclaimer';

export function Disclaimer(): ReactElement[] {
  return DISCLAIMER_POINTS.map(({ label, description, icon, tint }) => (
    <Card key={label}>
      <View style={styles.titleRow}>
        <IconTile icon={icon} tint={tint} size={40} />
        <AppText variant="heading" style={styles.title}>
          {label}
        </AppText>
      </View>
      <AppText isMuted>{description}</AppText>
    </Card>
  ));
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  title: { flex: 1 },
});
