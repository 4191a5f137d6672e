import { GROUNDING_SENSES } from '@/content/grounding';

import { DEFAULT_PACE, getBreathDurationMs } from './breath';

export const SOS_STEP_COUNT = 6;
export const SOS_BREATH_COUNT = 4;
export const SOS_PLAN_STEP_COUNT = 3;

/** One screen of SOS. Steps 1 and 3 consist of several stages. */
interface SosStage {
  kind:
    | 'category'
    | 'intensityBefore'
    | 'breathing'
    | 'grounding'
    | 'facts'
    | 'history'
    | 'intensityAfter';
  stepIndex: number;
  /** Null for a stage with no timeout. */
  durationMs: number | null;
}

export const SOS_STAGES: SosStage[] = [
  { kind: 'category', stepIndex: 0, durationMs: 8000 },
  { kind: 'intensityBefore', stepIndex: 0, durationMs: 6000 },
  {
    kind: 'breathing',
    stepIndex: 1,
    durationMs: SOS_BREATH_COUNT * getBreathDurationMs(DEFAULT_PACE),
  },
  ...GROUNDING_SENSES.map(({ durationMs }): SosStage => ({
    kind: 'grounding',
    stepIndex: 2,
    durationMs,
  })),
  { kind: 'facts', stepIndex: 3, durationMs: 14_000 },
  { kind: 'history', stepIndex: 4, durationMs: 8000 },
  { kind: 'intensityAfter', stepIndex: 5, durationMs: null },
];

export const FIRST_GROUNDING_STAGE_INDEX = SOS_STAGES.findIndex(({ kind }) => kind === 'grounding');

/** Returns the stage that Skip opens. Skip leaves grounding as a whole, not one sense at a time. */
export function getSkipTargetIndex(stageIndex: number): number {
  if (SOS_STAGES[stageIndex]?.kind === 'grounding') {
    return FIRST_GROUNDING_STAGE_INDEX + GROUNDING_SENSES.length;
  }
  return stageIndex + 1;
}

function sumDurationsMs(stages: SosStage[]): number {
  return stages.reduce((totalMs, stage) => totalMs + (stage.durationMs ?? 0), 0);
}

/** Returns the completed ratio, from 0 to 1, of the step that contains stage. */
export function computeStepProgress(stage: SosStage, stageElapsedMs: number): number {
  if (stage.durationMs === null) {
    return 1;
  }
  const stepStages = SOS_STAGES.filter(({ stepIndex }) => stepIndex === stage.stepIndex);
  const completedMs = sumDurationsMs(stepStages.slice(0, stepStages.indexOf(stage)));
  return (completedMs + Math.min(stageElapsedMs, stage.durationMs)) / sumDurationsMs(stepStages);
}
