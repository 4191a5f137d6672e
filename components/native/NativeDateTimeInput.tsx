import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import { useAppStore } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';
import type { DateTimeInputProps } from '@/types/device';
import { formatTime } from '@/utils/dates';

/** A labeled row with the compact picker on iOS, and a button that opens the dialog on Android. */
export function NativeDateTimeInput({
  label,
  onChange,
  ...pickerProps
}: DateTimeInputProps): ReactElement {
  const theme = useTheme();
  const uses24HourClock = useAppStore('runtime', (state) => state.systemSettings.uses24HourClock);
  const { mode, value } = pickerProps;
  const valueText =
    mode === 'date' ? format(value, 'MMM d, yyyy') : formatTime(value, uses24HourClock);

  function handleValueChange(_event: unknown, date: Date): void {
    onChange(date);
  }

  function openAndroidDialog(): void {
    DateTimePickerAndroid.open({
      ...pickerProps,
      is24Hour: uses24HourClock,
      onValueChange: handleValueChange,
    });
  }

  return (
    <Card style={styles.row}>
      <AppText variant="bodyStrong">{label}</AppText>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          {...pickerProps}
          accessibilityLabel={label}
          display="compact"
          accentColor={theme.primary}
          themeVariant={theme.isDark ? 'dark' : 'light'}
          onValueChange={handleValueChange}
        />
      ) : (
        <Button
          label={valueText}
          accessibilityLabel={`${label}, ${valueText}`}
          variant="secondary"
          isCompact
          onPress={openAndroidDialog}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.small,
  },
});
