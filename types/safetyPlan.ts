import { z } from 'zod';

import { TEXT_LIMITS } from '@/constants/limits';

import { createTextSchema, idSchema } from './fields';

export const SAFETY_PLAN_PARTS = [
  'warning_signs',
  'coping_strategies',
  'distractions',
  'personal_contacts',
  'professional_contacts',
  'safe_environment',
] as const;
export type SafetyPlanPart = (typeof SAFETY_PLAN_PARTS)[number];

export const safetyPlanItemSchema = z.object({
  id: idSchema,
  part: z.enum(SAFETY_PLAN_PARTS),
  sortIndex: z.int().min(0),
  text: createTextSchema(TEXT_LIMITS.line),
  /** The number as the user typed it. */
  phoneNumber: createTextSchema(TEXT_LIMITS.line).nullable(),
});
export type SafetyPlanItem = z.infer<typeof safetyPlanItemSchema>;
