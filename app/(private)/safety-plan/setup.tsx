import { useState, type ReactElement } from 'react';

import { PartForm } from '@/components/safetyPlan/PartForm';
import { SafetyPlanLoader } from '@/components/safetyPlan/SafetyPlanLoader';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useTheme } from '@/hooks/useTheme';
import { SAFETY_PLAN_PARTS } from '@/types/safetyPlan';
import { getItemAt } from '@/utils/arrays';
import { goBack } from '@/utils/navigation';

const PART_COUNT = SAFETY_PLAN_PARTS.length;

export default function SafetyPlanSetupScreen(): ReactElement {
  const theme = useTheme();
  const [partIndex, setPartIndex] = useState(0);
  const part = getItemAt(SAFETY_PLAN_PARTS, partIndex);
  const isLastPart = partIndex === PART_COUNT - 1;
  const positionText = `Part ${partIndex + 1} of ${PART_COUNT}`;

  const progress = (
    <>
      <ProgressBar
        label={positionText}
        value={partIndex + 1}
        segmentCount={PART_COUNT}
        trackColor={theme.border}
      />
      <AppText variant="caption" isMuted>
        {positionText} · Fine to leave blank
      </AppText>
    </>
  );

  return (
    <SafetyPlanLoader>
      {(items) => (
        <PartForm
          key={part}
          part={part}
          items={items}
          progress={progress}
          submitLabel={isLastPart ? 'Finish' : 'Next'}
          onSaved={isLastPart ? goBack : () => setPartIndex(partIndex + 1)}
          onBack={partIndex > 0 ? () => setPartIndex(partIndex - 1) : undefined}
        />
      )}
    </SafetyPlanLoader>
  );
}
