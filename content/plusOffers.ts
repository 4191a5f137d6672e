import type { FeatureIconName } from '@/types/icons';

interface PlusOfferContent {
  icon: FeatureIconName;
  title: string;
  message: string;
}

/** No offer promises a trial: only the paywall knows whether the user is eligible. */
export const PLUS_OFFERS = {
  article: {
    icon: 'learn',
    title: 'Read the rest',
    message: 'Leeward Plus opens every article, each with its sources and one thing to try.',
  },
  patterns: {
    icon: 'patterns',
    title: 'There’s enough to see a chart',
    message:
      'Plus shows what sets it off, when it hits and how you come back. Logging and Fear Accuracy stay free.',
  },
  plans: {
    icon: 'plans',
    title: 'Put plans in your own words',
    message:
      'Writing, editing and duplicating plans are part of Plus. Reading them, here and in SOS, is always free.',
  },
  predictionEditing: {
    icon: 'evidence',
    title: 'Edit your predictions',
    message: 'You can always read, answer and delete the ones you have.',
  },
  predictions: {
    icon: 'evidence',
    title: 'Add your own predictions',
    message:
      'Write down any worry and pick a day to check it. Fears from SOS and Quick Log are always free.',
  },
  receipts: {
    icon: 'receipts',
    title: 'Save compliments and wins',
    message: 'Adding Receipts is part of Plus. Any you already have stay yours.',
  },
  slips: {
    icon: 'slips',
    title: 'Write your own slips',
    message: 'Writing slips is part of Plus. Any you already have stay yours.',
  },
  summary: {
    icon: 'patterns',
    title: 'Bring your weeks along',
    message:
      'Leeward Plus puts your episodes, fears and moods on one page, so you don’t have to remember it all at your appointment.',
  },
} satisfies Record<string, PlusOfferContent>;

export type PlusOfferName = keyof typeof PLUS_OFFERS;
