import type { IconName } from './icons';

export type SkillId =
  'tipp' | 'stop' | 'check-the-facts' | 'opposite-action' | 'radical-acceptance' | 'grounding';

export interface PromptStep {
  kind: 'prompt';
  title: string;
  instruction: string;
  icon: IconName;
  /** Null waits for the user. */
  durationSeconds: number | null;
  example?: string;
  /** Marks a step that the skill's caution applies to. The user must opt in to it. */
  affectsHeartRate?: boolean;
}

interface BreathingStep {
  kind: 'breathing';
  breathCount: number;
}

interface SenseStep {
  kind: 'sense';
  /** An index into GROUNDING_SENSES. */
  senseIndex: number;
  durationSeconds: number;
}

export type SkillStep = PromptStep | BreathingStep | SenseStep;

export interface Skill {
  id: SkillId;
  title: string;
  /** When to use the skill. */
  summary: string;
  introduction: string;
  caution: string;
  steps: SkillStep[];
  closing: { title: string; message: string };
}
