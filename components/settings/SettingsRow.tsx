import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SWITCH_OFF_COLOR } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useTextStyle';
import { useTheme } from '@/hooks/useTheme';
import type { IconName } from '@/types/icons';

interface RowLabelProps {
  icon: IconName;
  label: string;
  description?: string;
}

function RowLabel({ icon, label, description }: RowLabelProps): ReactElement {
  return (
    <>
      <Icon name={icon} />
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {description ? (
          <AppText variant="small" isMuted>
            {description}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

interface SettingsRowProps extends RowLabelProps {
  value?: string;
  onPress: () => void;
}

export function SettingsRow({
  icon,
  label,
  description,
  value,
  onPress,
}: SettingsRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={[label, description, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <RowLabel
        icon={icon}
        label={label}
        description={isLargeText ? [description, value].filter(Boolean).join('\n') : description}
      />
      {value && !isLargeText ? (
        <AppText variant="small" isMuted numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      <Icon name="chevron-forward" size={20} />
    </Touchable>
  );
}

interface SettingsSwitchProps extends RowLabelProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SettingsSwitch({
  isOn,
  onChange,
  ...labelProps
}: SettingsSwitchProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={styles.row}>
      <RowLabel {...labelProps} />
      <Switch
        aria-label={labelProps.label}
        value={isOn}
        onValueChange={onChange}
        hitSlop={SPACING.gap}
        trackColor={{ false: SWITCH_OFF_COLOR, true: theme.primary }}
        ios_backgroundColor={SWITCH_OFF_COLOR}
        thumbColor={theme.onHeader}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: 50,
    paddingVertical: SPACING.small,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
});
