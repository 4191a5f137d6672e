import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StepHeading } from '@/components/exercise/StepHeading';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { BUTTON_HEIGHT, SPACING } from '@/constants/layout';
import { CATEGORY_CONTENT } from '@/content/categories';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useTheme } from '@/hooks/useTheme';
import { CATEGORIES, type Category } from '@/types/episode';

interface CategoryStepProps {
  onSelect: (category: Category) => void;
}

export function CategoryStep({ onSelect }: CategoryStepProps): ReactElement {
  const theme = useTheme();
  const tileHeight = useIsShortScreen() ? 76 : 114;

  return (
    <>
      <StepHeading title="What happened?" subtitle="Closest is close enough." />
      <View style={styles.grid}>
        {CATEGORIES.map((category) => {
          const { label, icon, tint } = CATEGORY_CONTENT[category];
          const hasIcon = category !== 'other';
          return (
            <Touchable
              key={category}
              aria-label={label}
              onPress={() => onSelect(category)}
              style={[
                styles.tile,
                {
                  minHeight: hasIcon ? tileHeight : BUTTON_HEIGHT,
                  backgroundColor: theme.surface,
                  borderColor: theme.border,
                },
              ]}
            >
              {hasIcon ? (
                <Icon name={icon} size={tileHeight * 0.3} color={theme.tints[tint].text} />
              ) : null}
              <AppText variant="heading" maxScale={1.4} isCentered>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 6,
    borderWidth: 1,
    borderRadius: 20,
  },
});
