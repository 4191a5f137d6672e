import type { ReactElement } from 'react';

import { SkillCard } from '@/components/skills/SkillCard';
import { AppText } from '@/components/ui/AppText';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { BODY_SKILLS } from '@/content/skills/bodySkills';
import { THINKING_SKILLS } from '@/content/skills/thinkingSkills';

export default function SkillsScreen(): ReactElement {
  return (
    <Screen header={<Header title="DBT skills" />}>
      <SectionHeading title="When it’s at its strongest" />
      {BODY_SKILLS.map((skill) => (
        <SkillCard key={skill.id} skill={skill} />
      ))}
      <SectionHeading title="When you can think again" />
      {THINKING_SKILLS.map((skill) => (
        <SkillCard key={skill.id} skill={skill} />
      ))}
      <AppText variant="small" isMuted>
        Grounding is a general calming exercise. The others are based on dialectical behavior
        therapy (DBT), in our own words. None replaces therapy.
      </AppText>
    </Screen>
  );
}
