import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { SPACING } from '@/constants/layout';
import { CATEGORY_CONTENT } from '@/content/categories';
import type { Category } from '@/types/episode';

interface CategoryHeadingProps {
  category: Category;
}

export function CategoryHeading({ category }: CategoryHeadingProps): ReactElement {
  const { label, description, icon, tint } = CATEGORY_CONTENT[category];

  return (
    <View style={styles.row}>
      <IconTile icon={icon} tint={tint} />
      <View style={styles.text}>
        <AppText variant="heading" role="heading">
          {label}
        </AppText>
        <AppText variant="small" isMuted>
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
});
