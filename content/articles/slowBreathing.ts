import type { Article } from '@/types/article';

export const SLOW_BREATHING: Article = {
  id: 'slow-breathing',
  title: 'Why slow breathing helps',
  isFree: true,
  cover: 'ball',
  summary:
    'In trials, breathing practice lowered reported stress by a small to medium amount.[^fincham-2023]',
  body: `
## Something to do first

In the middle of a spiral, you may not be able to think your way anywhere. Breathing asks less of you. There is nothing to figure out, and nobody has to answer first.

## What changes

A review looked at 15 studies of people taking **fewer than 10 breaths a minute**. Slow breathing raised their heart rate variability. People also said they felt more relaxed, and less anxious, angry and keyed up.[^zaccaro-2018]

That is only a few studies, and all of them were of healthy adults.[^zaccaro-2018]

## How much it helps

Across 12 trials with 785 adults, breathing practice lowered the stress people reported by a small to medium amount. Results were similar for anxiety, in 20 trials, and for symptoms of depression, in 18.[^fincham-2023]

The trials weren’t specific to ADHD, and most had a moderate risk of bias. The authors themselves warn against letting excitement run ahead of the evidence.[^fincham-2023]

## The long breath out

One trial compared three breathing exercises with mindfulness meditation. Breathing and meditation both lowered anxiety. Breathing did more to lift mood, and the version with **long breaths out** did best.[^balban-2023]

People in that trial practiced five minutes a day for a month. It didn’t test a few breaths in a hard moment, or the 4-6 pace that SOS uses.[^balban-2023]

## If it makes things worse

Trying to relax makes some people more tense. That finding comes from a tiny, old study of muscle relaxation and meditation, not paced breathing.[^heide-1983]

If that sounds like you, you aren’t doing it wrong. Stop, breathe however you like, and try looking around the room instead. Grounding, in Tools, will walk you through it.

## Keep it easy

Aim for slow, not big. Let the wave do the counting. If your mind wanders off, join in again on the next breath.
`,
  suggestion: {
    text: 'Follow the wave for one minute now, so it’s familiar when you need it.',
    buttonLabel: 'Open Breathing',
    icon: 'breathing',
    route: '/breathing',
  },
};
