import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { BODY_SKILLS } from '@/content/skills/bodySkills';
import { THINKING_SKILLS } from '@/content/skills/thinkingSkills';
import type { Skill, SkillStep } from '@/types/skill';
import { formatCount } from '@/utils/text';

import { DEFAULT_PACE, getBreathDurationMs } from './breath';

export function findSkill(id: string): Skill | null {
  return [...BODY_SKILLS, ...THINKING_SKILLS].find((skill) => skill.id === id) ?? null;
}

/** Returns null for a step that waits for the user. */
export function getStepDurationMs(step: SkillStep): number | null {
  if (step.kind === 'breathing') {
    return step.breathCount * getBreathDurationMs(DEFAULT_PACE);
  }
  return step.durationSeconds === null ? null : step.durationSeconds * SECOND_MS;
}

export function omitHeartRateSteps(steps: SkillStep[]): SkillStep[] {
  return steps.filter((step) => !(step.kind === 'prompt' && step.affectsHeartRate));
}

/** Returns, for example, "4 steps · about 1 min". */
export function formatSkillLength(steps: SkillStep[]): string {
  const totalMs = steps.reduce((sumMs, step) => sumMs + (getStepDurationMs(step) ?? 0), 0);
  return `${formatCount(steps.length, 'step')} · about ${Math.round(totalMs / MINUTE_MS)} min`;
}
