import { useEffect, type ReactElement } from 'react';

import { StepHeading } from '@/components/exercise/StepHeading';
import { UntimedStepScreen } from '@/components/exercise/UntimedStepScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { BREATH_HOLD_CAUTION } from '@/content/breathing';
import { hasBreathHold } from '@/domain/breathingSession';
import { useAppStore } from '@/hooks/useAppStore';
import { PACE_IDS, SESSION_MINUTES, type BreathingSettings } from '@/types/breathing';
import { ignoreRejection } from '@/utils/promises';

import { PaceOption } from './PaceOption';

const LENGTH_OPTIONS = SESSION_MINUTES.map((value) => ({ value, label: `${value} min` }));

interface BreathingSetupProps {
  onStart: (settings: BreathingSettings) => void;
}

export function BreathingSetup({ onStart }: BreathingSetupProps): ReactElement {
  const { settings, loadSettings, updateSettings } = useAppStore('breathing', (state) => state);

  // Storage only supplies the last choice, so the exercise runs when it fails.
  useEffect(() => ignoreRejection(loadSettings()), [loadSettings]);

  function handleChange(changes: Partial<BreathingSettings>): void {
    ignoreRejection(updateSettings(changes));
  }

  return (
    <UntimedStepScreen footer={<Button label="Start" onPress={() => onStart(settings)} />}>
      <StepHeading title="Breathing" subtitle="Pick a pace that feels easy." />
      {PACE_IDS.map((paceId) => (
        <PaceOption
          key={paceId}
          paceId={paceId}
          isSelected={paceId === settings.paceId}
          onPress={() => handleChange({ paceId })}
        />
      ))}
      {hasBreathHold(settings.paceId) ? (
        <Notice message={BREATH_HOLD_CAUTION} icon="alert-circle-outline" tint="amber" />
      ) : (
        <>
          <SectionHeading title="How long?" />
          <SegmentedControl
            label="Length"
            options={LENGTH_OPTIONS}
            value={settings.sessionMinutes}
            onChange={(sessionMinutes) => handleChange({ sessionMinutes })}
          />
        </>
      )}
    </UntimedStepScreen>
  );
}
