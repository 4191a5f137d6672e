import type { OptionContent } from '@/types/icons';
import type { SafetyPlanPart } from '@/types/safetyPlan';

interface SafetyPlanPartContent extends OptionContent {
  question: string;
  /** Names one entry's text field, followed by its number. */
  fieldLabel: string;
  placeholder: string;
  hasPhoneNumbers: boolean;
  /** No example names a method of self-harm. */
  examples: string[];
}

export const SAFETY_PLAN_CONTENT: Record<SafetyPlanPart, SafetyPlanPartContent> = {
  warning_signs: {
    label: 'My early signs',
    question: 'How do you know it’s getting bad?',
    description: 'A thought, a feeling or a habit that tells you it’s time to open this plan.',
    icon: 'flag-outline',
    tint: 'amber',
    fieldLabel: 'Sign',
    placeholder: 'Something I notice first',
    hasPhoneNumbers: false,
    examples: ['I stop answering everyone', 'I feel like a burden', 'I can’t sleep or eat'],
  },
  coping_strategies: {
    label: 'What I can do on my own',
    question: 'What takes your mind off it?',
    description: 'Things you can do by yourself, even for ten minutes.',
    icon: 'leaf-outline',
    tint: 'green',
    fieldLabel: 'Activity',
    placeholder: 'Something I can do alone',
    hasPhoneNumbers: false,
    examples: ['A long shower', 'A show I know by heart', 'A game that needs both hands'],
  },
  distractions: {
    label: 'People and places that distract me',
    question: 'Who or where gives you a break?',
    description: 'Company or a change of scene. You don’t have to say what’s wrong.',
    icon: 'cafe-outline',
    tint: 'blue',
    fieldLabel: 'Person or place',
    placeholder: 'A person or a place',
    hasPhoneNumbers: true,
    examples: ['The library', 'A busy café', 'A friend who makes me laugh'],
  },
  personal_contacts: {
    label: 'People I can ask for help',
    question: 'Who can you ask for help?',
    description: 'Family or friends you could tell, “I’m not okay right now.”',
    icon: 'people-outline',
    tint: 'purple',
    fieldLabel: 'Name',
    placeholder: 'Their name',
    hasPhoneNumbers: true,
    examples: ['My partner', 'My closest friend', 'My sibling'],
  },
  professional_contacts: {
    label: 'Professionals I can contact',
    question: 'Which professionals can you reach?',
    description: 'Anyone who looks after your health. Crisis lines are always on your plan too.',
    icon: 'medkit-outline',
    tint: 'pink',
    fieldLabel: 'Professional or service',
    placeholder: 'A name or a service',
    hasPhoneNumbers: true,
    examples: ['My therapist', 'My doctor', 'The nearest emergency room'],
  },
  safe_environment: {
    label: 'Making my space safer',
    question: 'What would make your space safer?',
    description: 'Put time and distance between you and anything you could use to hurt yourself.',
    icon: 'home-outline',
    tint: 'green',
    fieldLabel: 'Change',
    placeholder: 'One change I can make',
    hasPhoneNumbers: false,
    examples: [
      'Ask someone to hold anything unsafe',
      'Stay with someone for the night',
      'Move to a room with other people',
    ],
  },
};
