import type { Skill } from '@/types/skill';

import { GROUNDING_SENSES } from '../grounding';

const SECONDS_PER_NOTICED_ITEM = 5;
const SENSE_READING_SECONDS = 5;

const STOP: Skill = {
  id: 'stop',
  title: 'STOP',
  summary: 'When you’re about to react',
  introduction: 'Four small moves that put a gap between an urge and what you do next.',
  caution: 'If you’re in danger, don’t hold still. Get somewhere safe and call for help first.',
  steps: [
    {
      kind: 'prompt',
      title: 'Stop',
      instruction:
        'Hold still. Thumbs off the keyboard. The urge can be here without you acting on it.',
      icon: 'hand-left-outline',
      durationSeconds: 10,
    },
    {
      kind: 'prompt',
      title: 'Take a step back',
      instruction: 'Lean away, or leave the room. Let one slow breath out.',
      icon: 'footsteps-outline',
      durationSeconds: 15,
    },
    {
      kind: 'prompt',
      title: 'Observe',
      instruction: 'What happened? What is your body doing? What is your mind saying?',
      icon: 'eye-outline',
      durationSeconds: 25,
      example: 'A short reply. My face is hot. My mind says they’re done with me.',
    },
    {
      kind: 'prompt',
      title: 'Proceed mindfully',
      instruction: 'Pick the next move that you’ll be glad of tomorrow.',
      icon: 'compass-outline',
      durationSeconds: 20,
      example: 'I’ll answer after lunch.',
    },
  ],
  closing: {
    title: 'You made a gap',
    message: 'The urge may still be there. What happens next is your choice.',
  },
};

const TIPP: Skill = {
  id: 'tipp',
  title: 'TIPP',
  summary: 'When it’s too strong to think',
  introduction: 'Temperature, intense exercise, paced breathing and paired muscle relaxation.',
  caution:
    'Cold and hard exercise change your heart rate fast. Skip both if you have a heart or breathing condition, an eating disorder or a reaction to cold, are pregnant, or take medicine that changes your heart rate, as some ADHD medicines do. If you have another condition or aren’t sure, ask a doctor first.',
  steps: [
    {
      kind: 'prompt',
      title: 'Get something cold',
      instruction:
        'A cloth soaked in cool tap water, or a cold pack wrapped in a towel. Tap Next when you have it.',
      icon: 'water-outline',
      durationSeconds: null,
      affectsHeartRate: true,
    },
    {
      kind: 'prompt',
      title: 'Cool your face',
      instruction:
        'Sit down and hold it over your eyes and cheeks. Stop if you feel faint or it hurts.',
      icon: 'snow-outline',
      durationSeconds: 30,
      affectsHeartRate: true,
    },
    {
      kind: 'prompt',
      title: 'Move fast',
      instruction:
        'Stand up slowly, then march, jog or dance on the spot. Stop if you feel dizzy or any pain.',
      icon: 'walk-outline',
      durationSeconds: 60,
      affectsHeartRate: true,
    },
    { kind: 'breathing', breathCount: 6 },
    {
      kind: 'prompt',
      title: 'Squeeze your fists',
      instruction: 'Gently, as you breathe in. Leave out anything sore.',
      icon: 'contract-outline',
      durationSeconds: 6,
    },
    {
      kind: 'prompt',
      title: 'Let your hands go',
      instruction: 'Breathe out and think “relax.” Notice the difference.',
      icon: 'expand-outline',
      durationSeconds: 15,
    },
    {
      kind: 'prompt',
      title: 'Lift your shoulders',
      instruction: 'Up toward your ears, as you breathe in.',
      icon: 'arrow-up-outline',
      durationSeconds: 6,
    },
    {
      kind: 'prompt',
      title: 'Let them drop',
      instruction: 'Breathe out and think “relax.” Let them be heavy.',
      icon: 'arrow-down-outline',
      durationSeconds: 15,
    },
  ],
  closing: {
    title: 'You started with your body',
    message: 'Any relief can be brief. It’s a good moment to pick one small next step.',
  },
};

const GROUNDING: Skill = {
  id: 'grounding',
  title: '5-4-3-2-1 grounding',
  summary: 'When you feel far away',
  introduction: 'Come back to where you are, one sense at a time.',
  caution: 'Skip any sense that’s hard to use or too much right now. Imagining counts too.',
  steps: GROUNDING_SENSES.map(({ count }, senseIndex) => ({
    kind: 'sense',
    senseIndex,
    durationSeconds: SENSE_READING_SECONDS + count * SECONDS_PER_NOTICED_ITEM,
  })),
  closing: {
    title: 'You’re here',
    message: 'This room, this minute. You can come back to it whenever you need to.',
  },
};

export const BODY_SKILLS = [TIPP, STOP, GROUNDING];
