import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/time';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelActions } from './PanelControls';
import type { FakeClock } from '../fakes/clock';

interface ClockControlsProps {
  clock: FakeClock;
}

export function ClockControls({ clock }: ClockControlsProps): ReactElement {
  const timeText = useStore(clock.state, () => format(clock.getNow(), 'EEE MMM d, HH:mm'));
  return (
    <PanelActions
      label={`Clock: ${timeText}`}
      actions={{
        '+20 min': () => clock.advanceBy(20 * MINUTE_MS),
        '+1 hour': () => clock.advanceBy(HOUR_MS),
        '+1 day': () => clock.advanceBy(DAY_MS),
        '+2 days': () => clock.advanceBy(2 * DAY_MS),
        '+7 days': () => clock.advanceBy(7 * DAY_MS),
      }}
    />
  );
}
