import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SkillFlow } from '@/components/skills/SkillFlow';
import { findSkill } from '@/domain/skills';

export { RouteErrorBoundary as ErrorBoundary } from '@/components/startup/RouteErrorBoundary';

export default function SkillScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const skill = findSkill(id);
  return skill === null ? <Redirect href="/skills" /> : <SkillFlow key={skill.id} skill={skill} />;
}
