import { TEXT_LIMITS } from '@/constants/limits';
import { STARTER_PLANS } from '@/content/starterPlans';
import { CATEGORIES, type Category } from '@/types/episode';
import type { Plan } from '@/types/plan';
import { isWithinLimit } from '@/utils/text';

export type PlanOrigin = 'starter' | 'editedStarter' | 'custom';

export interface PlanDetail {
  plan: Plan;
  isShownInSos: boolean;
}

interface CategoryGroup {
  title: string;
  categories: readonly Category[];
}

/** Puts the profile's triggers first, in their own order, and omits an empty group. */
export function groupCategories(triggers: Category[]): CategoryGroup[] {
  if (triggers.length === 0) {
    return [{ title: 'For each trigger', categories: CATEGORIES }];
  }
  return [
    { title: 'Your triggers', categories: [...new Set(triggers)] },
    {
      title: 'Other triggers',
      categories: CATEGORIES.filter((category) => !triggers.includes(category)),
    },
  ].filter(({ categories }) => categories.length > 0);
}

export function areStepsEqual(firstSteps: string[], secondSteps: string[]): boolean {
  return (
    firstSteps.length === secondSteps.length &&
    firstSteps.every((step, index) => step === secondSteps[index])
  );
}

export function getPlanOrigin({ isStarter, steps, triggerCategory }: Plan): PlanOrigin {
  if (!isStarter) {
    return 'custom';
  }
  return areStepsEqual(steps, STARTER_PLANS[triggerCategory].steps) ? 'starter' : 'editedStarter';
}

/** Returns the bundled starters that are missing from plans or have other steps there. */
export function listRestorableStarters(plans: Plan[]): Plan[] {
  return Object.values(STARTER_PLANS).filter(
    (starter) =>
      !plans.some((plan) => plan.id === starter.id && areStepsEqual(plan.steps, starter.steps)),
  );
}

/** Returns a timestamp after latestUpdatedAt, even when the system clock has moved backward. */
export function getNextUpdatedAt(latestUpdatedAt: string | null, now: Date): string {
  const earliestMs = latestUpdatedAt === null ? 0 : Date.parse(latestUpdatedAt) + 1;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}

/** Trims each step and drops the blank ones. */
export function normalizeSteps(steps: string[]): string[] {
  return steps.map((step) => step.trim()).filter((step) => step !== '');
}

/** Returns a message for the user when steps cannot be saved, or else null. */
export function getStepsError(steps: string[]): string | null {
  if (normalizeSteps(steps).length === 0) {
    return 'A plan needs at least one step.';
  }
  const longStepIndex = steps.findIndex((step) => !isWithinLimit(step, TEXT_LIMITS.line));
  return longStepIndex === -1
    ? null
    : `Step ${longStepIndex + 1} is longer than ${TEXT_LIMITS.line} characters.`;
}
