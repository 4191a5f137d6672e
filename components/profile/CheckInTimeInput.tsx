import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';

import { NotificationOffer } from '@/components/notifications/NotificationOffer';
import { OptionCard } from '@/components/ui/OptionCard';
import { CHECK_IN_TIME_PRESETS, USUAL_TIME_CONTENT } from '@/content/profileQuestions';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { formatTimeOfDay, parseTimeOfDay } from '@/utils/dates';

const DEFAULT_CUSTOM_TIME = '18:30';

interface CheckInTimeInputProps {
  value: string | null;
  onChange: (timeOfDay: string) => void;
}

export function CheckInTimeInput({ value, onChange }: CheckInTimeInputProps): ReactElement {
  const { DateTimeInput } = useServices();
  const uses24HourClock = useAppStore('runtime', (state) => state.systemSettings.uses24HourClock);
  const [hasChosenCustom, setHasChosenCustom] = useState(
    () => !CHECK_IN_TIME_PRESETS.some(({ timeOfDay }) => timeOfDay === value),
  );
  const isCustom = value !== null && hasChosenCustom;

  function handleSelectPreset(timeOfDay: string): void {
    setHasChosenCustom(false);
    onChange(timeOfDay);
  }

  function handleSelectCustom(): void {
    setHasChosenCustom(true);
    onChange(value ?? DEFAULT_CUSTOM_TIME);
  }

  return (
    <>
      {CHECK_IN_TIME_PRESETS.map(({ usualTime, timeOfDay }) => (
        <OptionCard
          key={timeOfDay}
          {...USUAL_TIME_CONTENT[usualTime]}
          description={formatTimeOfDay(timeOfDay, uses24HourClock)}
          isSelected={!isCustom && value === timeOfDay}
          onPress={() => handleSelectPreset(timeOfDay)}
        />
      ))}
      <OptionCard
        label="Another time"
        icon="alarm-outline"
        tint="purple"
        isSelected={isCustom}
        onPress={handleSelectCustom}
      />
      {isCustom ? (
        <DateTimeInput
          label="Time"
          mode="time"
          value={parseTimeOfDay(value)}
          onChange={(date) => onChange(format(date, 'HH:mm'))}
        />
      ) : null}
      {value === null ? null : <NotificationOffer reason="Reminders need your permission." />}
    </>
  );
}
