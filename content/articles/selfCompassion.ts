import type { Article } from '@/types/article';

export const SELF_COMPASSION: Article = {
  id: 'self-compassion',
  title: 'Self-compassion and missed days',
  isFree: false,
  cover: 'heart',
  summary: 'In a small study of new habits, one missed day made no real difference.[^lally-2010]',
  body: `
## The voice after a slip

You meant to do it every day. You missed Tuesday. Now a voice says that you always do this.

In a survey of 1,203 adults, those with ADHD were **less kind to themselves**, and felt more criticized by others. Feeling criticized accounted for part of the gap in self-compassion. People with strong ADHD traits and no diagnosis had much the same level of self-compassion.[^beaton-2020]

It was a one-time online survey, so it can’t show what causes what.[^beaton-2020]

## Why it may matter

Another study compared 543 adults with ADHD and 313 without. Lower self-compassion helped explain, statistically, the poorer mental health of the ADHD group. The authors call the evidence preliminary, and they tested no treatment.[^beaton-2022]

## It can be practiced

Across 27 trials, training raised self-compassion. It also eased rumination, stress, depression, anxiety and self-criticism.[^ferrari-2019]

Those trials weren’t specific to ADHD. Groups did better than individual formats, and weaker results may have gone unpublished.[^ferrari-2019]

## About that missed day

In one study, 96 volunteers tried to build a daily habit over 12 weeks. **Skipping a single day made no real difference** to the habit taking hold. The estimated time for it to become automatic ran from 18 days to 254.[^lally-2010]

The habits were about eating, drinking and being active. The study was small, and its estimates fit well for only 39 people. It didn’t look at ADHD, and doesn’t cover long gaps.[^lally-2010]

## Nothing resets here

Leeward counts the days you checked in. It never takes one away because you missed another. That’s a choice we made, not a research finding. Whether you were gone for a day or a season, what you did still counts.

When the voice starts up, try asking what you’d say to a friend who missed Tuesday. Then see if you can borrow a little of it.
`,
  suggestion: {
    text: 'Give yourself permission for one thing you’d easily allow a friend.',
    buttonLabel: 'Open Permission Slips',
    icon: 'slips',
    route: '/slips',
  },
};
