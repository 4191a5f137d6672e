import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useTextStyle';
import { useTheme } from '@/hooks/useTheme';
import type { OptionContent } from '@/types/icons';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Selectable, type SelectionProps } from './Selectable';

interface OptionCardProps extends SelectionProps, Partial<Omit<OptionContent, 'label'>> {}

export function OptionCard({
  label,
  description,
  icon,
  tint = 'blue',
  isSelected,
  role,
  onPress,
}: OptionCardProps): ReactElement {
  const theme = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <Selectable
      label={description ? `${label}. ${description}` : label}
      role={role}
      isSelected={isSelected}
      onPress={onPress}
      style={[
        styles.card,
        isSelected && styles.selectedCard,
        { backgroundColor: theme.surface, borderColor: isSelected ? theme.primary : theme.border },
      ]}
    >
      {icon && !isLargeText ? <IconTile icon={icon} tint={tint} size={44} /> : null}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {description ? (
          <AppText variant="small" isMuted>
            {description}
          </AppText>
        ) : null}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? theme.primary : theme.textMuted}
      />
    </Selectable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  selectedCard: { borderWidth: 2, paddingHorizontal: 13, paddingVertical: 10 },
  text: { flex: 1 },
});
