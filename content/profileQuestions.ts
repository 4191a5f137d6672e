import type { OptionContent } from '@/types/icons';
import type { ProfileAnswers, ReactionStyle, UsualTime } from '@/types/profile';

export interface ProfileQuestion extends Omit<OptionContent, 'description'> {
  field: keyof ProfileAnswers;
  title: string;
  hint: string;
}

export const PROFILE_QUESTIONS: ProfileQuestion[] = [
  {
    field: 'triggers',
    label: 'What sets it off',
    title: 'What tends to set it off?',
    hint: 'Pick any. You can change this later.',
    icon: 'flash-outline',
    tint: 'amber',
  },
  {
    field: 'usualTime',
    label: 'When it hits',
    title: 'When does it usually hit?',
    hint: 'Your best guess is fine.',
    icon: 'time-outline',
    tint: 'blue',
  },
  {
    field: 'reactionStyle',
    label: 'What you tend to do',
    title: 'What do you tend to do?',
    hint: 'There’s no wrong answer. This picks the tool we suggest.',
    icon: 'pulse-outline',
    tint: 'pink',
  },
  {
    field: 'checkInTime',
    label: 'Check-in time',
    title: 'When should we check in?',
    hint: 'A check-in is one tap, and it’s free. Daily reminders are part of Leeward Plus.',
    icon: 'alarm-outline',
    tint: 'green',
  },
  {
    field: 'crisisRegion',
    label: 'Crisis-line region',
    title: 'Where do you live?',
    hint: 'This sets the crisis lines we show. It stays on your phone.',
    icon: 'call-outline',
    tint: 'purple',
  },
  {
    field: 'copingStatement',
    label: 'Your words for a hard moment',
    title: 'What helps to hear?',
    hint: 'Write one line to yourself. SOS will show it when you need it.',
    icon: 'heart-outline',
    tint: 'amber',
  },
];

export const USUAL_TIME_CONTENT: Record<UsualTime, OptionContent> = {
  morning: {
    label: 'Morning',
    description: 'As the day starts',
    icon: 'partly-sunny-outline',
    tint: 'amber',
  },
  afternoon: {
    label: 'Afternoon',
    description: 'In the thick of things',
    icon: 'sunny-outline',
    tint: 'green',
  },
  evening: {
    label: 'Evening',
    description: 'When things slow down',
    icon: 'cloudy-night-outline',
    tint: 'blue',
  },
  night: {
    label: 'Night',
    description: 'When I’d rather be asleep',
    icon: 'moon-outline',
    tint: 'purple',
  },
};

export const REACTION_STYLE_CONTENT: Record<ReactionStyle, OptionContent> = {
  ruminate: {
    label: 'Turn on myself',
    description: 'I replay it and pick myself apart',
    icon: 'sync-outline',
    tint: 'blue',
  },
  confront: {
    label: 'Fire back',
    description: 'I want to answer right now',
    icon: 'flame-outline',
    tint: 'amber',
  },
  appease: {
    label: 'Try to fix it',
    description: 'I apologize and explain',
    icon: 'chatbubbles-outline',
    tint: 'green',
  },
  withdraw: {
    label: 'Pull away',
    description: 'I go quiet and hide',
    icon: 'eye-off-outline',
    tint: 'purple',
  },
  panic: {
    label: 'Feel it in my body',
    description: 'Racing heart, can’t think',
    icon: 'pulse-outline',
    tint: 'pink',
  },
};

export const CHECK_IN_TIME_PRESETS = [
  { usualTime: 'morning', timeOfDay: '09:00' },
  { usualTime: 'afternoon', timeOfDay: '13:00' },
  { usualTime: 'evening', timeOfDay: '20:00' },
] as const;

export const COPING_STATEMENT_EXAMPLES = [
  'Eat something. Decide tomorrow.',
  'You don’t have to answer right now.',
  'One moment is not the whole story.',
];
