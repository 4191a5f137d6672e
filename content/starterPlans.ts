import type { Category } from '@/types/episode';
import type { Plan } from '@/types/plan';

function createStarterPlan(id: string, triggerCategory: Category, steps: string[]): Plan {
  return { id, triggerCategory, steps, isStarter: true, updatedAt: null };
}

/** The ids are constant, so that an import recognizes a starter from another phone. */
export const STARTER_PLANS: Record<Category, Plan> = {
  message_unanswered: createStarterPlan(
    '5ea00000-0000-4000-8000-000000000001',
    'message_unanswered',
    [
      'Close the chat for now.',
      'Name two ordinary reasons for the silence.',
      'Park any second message in the Drawer.',
      'Pick a time to look again, and do something with your hands until then.',
    ],
  ),
  criticism: createStarterPlan('5ea00000-0000-4000-8000-000000000002', 'criticism', [
    'Say “Let me think about that.”',
    'Write down only the words they used.',
    'Wait a day before you answer.',
    'Keep the part that’s useful. You can leave the rest.',
  ]),
  tone: createStarterPlan('5ea00000-0000-4000-8000-000000000003', 'tone', [
    'Say their words again in a flat voice.',
    'Name one reason that isn’t about you.',
    'If it still matters later, ask what they meant.',
  ]),
  exclusion: createStarterPlan('5ea00000-0000-4000-8000-000000000004', 'exclusion', [
    'Put away the photos and the chat.',
    'Tell yourself: “This hurts because I care.”',
    'Reach out to one person who feels easy.',
    'Decide tomorrow whether to bring it up.',
  ]),
  the_wait: createStarterPlan('5ea00000-0000-4000-8000-000000000005', 'the_wait', [
    'Pick one time to check again.',
    'Put your phone out of reach until then.',
    'Start one small thing that uses your hands.',
  ]),
  the_spiral: createStarterPlan('5ea00000-0000-4000-8000-000000000006', 'the_spiral', [
    'Say it: “I’m replaying this.”',
    'Stand up and change rooms.',
    'Write the thought down once, and leave it there.',
    'Put on something that holds your attention.',
  ]),
  other: createStarterPlan('5ea00000-0000-4000-8000-000000000007', 'other', [
    'Drop your shoulders and unclench your jaw.',
    'Have some water or something to eat.',
    'Leave big decisions for tomorrow.',
  ]),
};
