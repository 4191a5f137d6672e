import type { Article } from '@/types/article';

export const WHAT_RSD_IS: Article = {
  id: 'what-rsd-is',
  title: 'What RSD is, and what it isn’t',
  isFree: true,
  cover: 'sun',
  summary:
    'RSD is a name for very strong pain after feeling rejected, not a formal diagnosis.[^cleveland-rsd]',
  body: `
## A name for the pain

A short reply. A look. A meeting you weren’t asked to. If something that size can flatten your day, you may have gone looking for a word for it.

**Rejection sensitive dysphoria**, or RSD, is very strong emotional pain after feeling rejected or failing. People who have it tend to read unclear moments as rejection, and can find their reaction hard to rein in.[^cleveland-rsd]

What sets it apart from everyday sensitivity to rejection is how overwhelming people say it is.[^nest-rsd]

## What it isn’t

RSD is **not a formal diagnosis** or an official symptom, though clinicians do use the term. It is associated with ADHD. A cause in brain differences is suspected, but hasn’t been shown.[^cleveland-rsd]

It isn’t limited to ADHD, though, and the connection between the two still needs study.[^nest-rsd]

## What people describe

In one small study, 43 young adults with ADHD, mostly women, talked in groups. Most felt that the official criteria missed parts of their experience. They described trouble managing emotions, including RSD.[^ginapp-2023]

In a study of just five students with ADHD, three themes came up:[^rowney-smith-2026]

- Pulling away from people
- Hiding the feeling
- Feeling it in the body

Conversations like these show what it can be like. They can’t show how common it is.[^ginapp-2023]

## Where studies disagree

Among 391 young people aged 10 to 15, more ADHD symptoms went with more sensitivity to rejection. That shows a link, not a cause.[^babinski-2019]

But a small study of college men found that those with ADHD were no more sensitive to rejection than those without.[^canu-2007]

## What this means for you

The research is unsettled. Your experience doesn’t have to wait for it. Use the name if it helps you explain things, and leave it if it doesn’t. You don’t need a label to deserve care on a hard day.
`,
  suggestion: {
    text: 'Think of the last time it hit. Note what happened and how strong it was.',
    buttonLabel: 'Log an episode',
    icon: 'log',
    route: '/log',
  },
};
