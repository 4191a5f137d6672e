import type { Article } from '@/types/article';

export const BIG_FEELINGS: Article = {
  id: 'big-feelings',
  title: 'ADHD and big feelings',
  isFree: false,
  cover: 'storm',
  summary: 'Trouble managing emotions is common in ADHD, at every age.[^shaw-2014]',
  body: `
## You have company

Maybe you were told that ADHD is about focus, and the feelings were just you.

A review of the research found that trouble managing emotions is common in ADHD, and accounts for much of the difficulty people have. It wasn’t about RSD.[^shaw-2014]

Another team pooled 13 studies with 2,535 adults. On average, those with ADHD had far more trouble managing emotions than those without. The widest gap was in **how quickly emotions shift**.[^beheshti-2020]

That work wasn’t about RSD either, and it describes groups, not any one person.[^beheshti-2020]

## Why it happens

It may come from how the brain notices and attends to emotional cues. The review left open whether this is part of ADHD itself or a separate, related problem. It did find that treating ADHD often eases the emotional side too.[^shaw-2014] That could be worth raising with your doctor.

## Does naming a feeling help?

Here the results disagree. In a brain-scan study, putting an emotion word to an upsetting picture quieted a brain area called the amygdala more than other tasks did. That doesn’t tell us that people felt better.[^lieberman-2007]

In two small lab studies, people who named a feeling just before trying to see a picture differently felt worse than those who skipped the naming.[^nook-2021]

So if naming it helps you, keep it. If it doesn’t, skip it.

## Decide ahead of time

An **if-then plan** settles in advance what you’ll do when a situation comes up. Across 94 tests, these plans helped people reach goals of many kinds, though the tests weren’t specific to ADHD or distress.[^gollwitzer-2006]

They also helped people with mental health problems reach goals. That isn’t the same as recovering, and a later analysis found a smaller effect and rated the studies weak.[^toli-2016]

Yours can be tiny: “If feedback stings, then I’ll get a glass of water before I answer.”
`,
  suggestion: {
    text: 'Open the plan for what hits you hardest, and put its first step in your own words.',
    buttonLabel: 'Open my plans',
    icon: 'plans',
    route: '/plans',
  },
};
