import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Selectable, type SelectionProps } from './Selectable';
import { Touchable } from './Touchable';

export function Chip(selectionProps: SelectionProps): ReactElement {
  const theme = useTheme();
  const { label, isSelected } = selectionProps;
  const colors = isSelected
    ? { backgroundColor: theme.inverse, borderColor: theme.inverse }
    : { backgroundColor: theme.surface, borderColor: theme.border };

  return (
    <Selectable {...selectionProps} style={[styles.chip, colors]}>
      {isSelected ? <Icon name="checkmark" size={16} color={theme.onInverse} /> : null}
      <AppText
        variant="smallStrong"
        color={isSelected ? theme.onInverse : theme.text}
        style={styles.label}
      >
        {label}
      </AppText>
    </Selectable>
  );
}

interface ActionChipProps {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

/** A chip with no selected state, such as a suggestion. */
export function ActionChip({ label, icon, onPress }: ActionChipProps): ReactElement {
  const theme = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: theme.surface, borderColor: theme.border }]}
    >
      {icon ? <Icon name={icon} size={16} color={theme.text} /> : null}
      <AppText variant="smallStrong" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface ChipGroupProps {
  label: string;
  children: ReactNode;
}

export function ChipGroup({ label, children }: ChipGroupProps): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 15,
    paddingVertical: SPACING.tiny,
    borderWidth: 1,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
});
