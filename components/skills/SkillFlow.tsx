import { useState, type ReactElement } from 'react';

import { ClosingScreen } from '@/components/exercise/ClosingScreen';
import type { Skill, SkillStep } from '@/types/skill';

import { SkillIntroduction } from './SkillIntroduction';
import { SkillPlayer } from './SkillPlayer';

type SkillPhase =
  { name: 'introduction' } | { name: 'steps'; steps: SkillStep[] } | { name: 'closing' };

interface SkillFlowProps {
  skill: Skill;
}

export function SkillFlow({ skill }: SkillFlowProps): ReactElement {
  const [phase, setPhase] = useState<SkillPhase>({ name: 'introduction' });

  switch (phase.name) {
    case 'introduction':
      return (
        <SkillIntroduction skill={skill} onStart={(steps) => setPhase({ name: 'steps', steps })} />
      );
    case 'steps':
      return <SkillPlayer steps={phase.steps} onFinish={() => setPhase({ name: 'closing' })} />;
    case 'closing':
      return (
        <ClosingScreen {...skill.closing} onRestart={() => setPhase({ name: 'introduction' })} />
      );
  }
}
