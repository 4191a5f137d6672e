import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkillArt } from '@/components/art/SkillArt';
import { StepButton } from '@/components/exercise/StepButton';
import { StepHeading } from '@/components/exercise/StepHeading';
import { UntimedStepScreen } from '@/components/exercise/UntimedStepScreen';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/layout';
import { formatSkillLength, omitHeartRateSteps } from '@/domain/skills';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { Skill, SkillStep } from '@/types/skill';

interface SkillIntroductionProps {
  skill: Skill;
  onStart: (steps: SkillStep[]) => void;
}

export function SkillIntroduction({ skill, onStart }: SkillIntroductionProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const defaultSteps = omitHeartRateSteps(skill.steps);
  const hasMedicalCaution = defaultSteps.length < skill.steps.length;
  // A medical caution is long, and takes the space of the artwork where both do not fit.
  const hasArtwork = !(isCompact && hasMedicalCaution);

  // The primary button omits the steps that need the caution, in case the user has not read it.
  const footer = (
    <>
      <StepButton
        stepKey={skill.id}
        label={hasMedicalCaution ? 'Start without cold or exercise' : 'Start'}
        onPress={() => onStart(defaultSteps)}
      />
      {hasMedicalCaution ? (
        <StepButton
          stepKey={skill.id}
          label="Include cold and exercise"
          variant="secondary"
          isCompact
          onPress={() => onStart(skill.steps)}
        />
      ) : null}
    </>
  );

  return (
    <UntimedStepScreen footer={footer}>
      <View style={styles.overview}>
        {hasArtwork ? <SkillArt skillId={skill.id} size={isCompact ? 96 : 190} /> : null}
        <StepHeading title={skill.title} subtitle={skill.introduction} />
        {hasMedicalCaution ? null : (
          <Badge label={formatSkillLength(skill.steps)} icon="time-outline" />
        )}
      </View>
      {hasMedicalCaution ? (
        <Notice message={skill.caution} icon="alert-circle-outline" tint="amber" />
      ) : (
        <Notice message={skill.caution} tint="green" />
      )}
    </UntimedStepScreen>
  );
}

const styles = StyleSheet.create({
  overview: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.small },
});
