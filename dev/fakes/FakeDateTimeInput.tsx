import { TextField } from '@/components/ui/TextField';
import type { DateTimeInputProps } from '@/types/device';
import { formatLocalDate } from '@/utils/dates';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';

/** A text field for YYYY-MM-DD or HH:mm. Like the native picker, it keeps the other part of value. */
export function FakeDateTimeInput({
  label,
  mode,
  value,
  onChange,
}: DateTimeInputProps): ReactElement {
  const dateText = formatLocalDate(value);
  const timeText = format(value, 'HH:mm');
  const valueText = mode === 'date' ? dateText : timeText;
  const [incompleteText, setIncompleteText] = useState<string | null>(null);

  function handleChangeText(text: string): void {
    const date = parseISO(mode === 'date' ? `${text}T${timeText}` : `${dateText}T${text}`);
    const isComplete = text.length === valueText.length && isValid(date);
    setIncompleteText(isComplete ? null : text);
    if (isComplete) {
      onChange(date);
    }
  }

  return (
    <TextField
      label={label}
      icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
      value={incompleteText ?? valueText}
      onChangeText={handleChangeText}
    />
  );
}
