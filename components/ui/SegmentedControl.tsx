import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_BAR_MAX_SCALE } from '@/constants/fonts';
import { MIN_TARGET_SIZE, RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Selectable } from './Selectable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isOnHeader?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isOnHeader = false,
}: SegmentedControlProps<Value>): ReactElement {
  const theme = useTheme();
  const colors = isOnHeader
    ? {
        track: theme.headerControl,
        text: theme.onHeader,
        selectedFill: theme.onHeader,
        selectedText: theme.header,
      }
    : {
        track: theme.surfaceMuted,
        text: theme.text,
        selectedFill: theme.inverse,
        selectedText: theme.onInverse,
      };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Selectable
            key={option.value}
            label={option.label}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.selectedFill }]}>
              <AppText
                variant="caption"
                color={isSelected ? colors.selectedText : colors.text}
                maxScale={FIXED_BAR_MAX_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Selectable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control },
  target: { flexGrow: 1, height: MIN_TARGET_SIZE, padding: 3 },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.control - 3,
  },
});
