import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface PanelButtonProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

function PanelButton({ label, isSelected = false, onPress }: PanelButtonProps): ReactElement {
  const theme = useTheme();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.button, { backgroundColor: isSelected ? theme.inverse : theme.surfaceMuted }]}
    >
      <AppText variant="caption" color={isSelected ? theme.onInverse : theme.text}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface PanelGroupProps {
  label: string;
  children: ReactNode;
}

function PanelGroup({ label, children }: PanelGroupProps): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <AppText variant="caption" isMuted>
        {label}
      </AppText>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

interface PanelChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function PanelChoice<Value extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
}: PanelChoiceProps<Value>): ReactElement {
  return (
    <PanelGroup label={label}>
      {options.map((option) => (
        <PanelButton
          key={String(option)}
          label={String(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </PanelGroup>
  );
}

interface PanelActionsProps {
  label: string;
  actions: Record<string, () => void>;
}

export function PanelActions({ label, actions }: PanelActionsProps): ReactElement {
  return (
    <PanelGroup label={label}>
      {Object.entries(actions).map(([name, action]) => (
        <PanelButton key={name} label={name} onPress={action} />
      ))}
    </PanelGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.tiny },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { paddingHorizontal: SPACING.gap, paddingVertical: 10, borderRadius: RADIUS.control },
});
