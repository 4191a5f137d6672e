import type { Article } from '@/types/article';

export const WORRIES: Article = {
  id: 'worries',
  title: 'Do worries come true?',
  isFree: false,
  cover: 'rainbow',
  summary: 'In one small study that kept track, most of them didn’t.[^lafreniere-2020]',
  body: `
## Someone kept score

“She’s done with me.” “I’m getting fired.” A fear can arrive sounding like news. It’s easy to move on to the next one without ever checking how the last one ended.

In one study, 29 people with generalized anxiety disorder wrote down their worries for 10 days, and followed them up over 30. About **91% of the things they feared never happened**.[^lafreniere-2020]

The most common result for a person was that none of their worries came true. And the people with more false alarms improved more.[^lafreniere-2020]

## That number isn’t yours

The study was small. Everyone in it was a college student, and 26 of the 29 were women. It didn’t look at ADHD, or at fears of rejection in particular. It isn’t a rate for everyone.[^lafreniere-2020]

What you can borrow is the method: write the fear down, then go back and look.

## When you expect rejection

Researchers describe rejection sensitivity in three parts:[^downey-1996]

- Dreading rejection ahead of time
- Being quick to see it
- Reacting strongly

In an experiment, people who dreaded rejection were more likely to take unclear behavior as deliberate rejection. That work was about a general trait, not ADHD or RSD.[^downey-1996]

## Keep your own record

Make the prediction specific enough to check. “Everyone hates me” has no end date. “Sam won’t answer by Friday” does.

When you name a fear after an episode, Leeward asks you two days later what actually happened. Your answers add up to a record that is about you and nobody else.

## Some fears do come true

Your record may have some of those in it. They don’t mean you were foolish to hope. When one comes true, add a note about what you did next and who was there. That belongs in the record too.
`,
  suggestion: {
    text: 'Write down one thing you’re afraid will happen, and pick a day to check.',
    buttonLabel: 'Add a prediction',
    icon: 'evidence',
    route: '/evidence/new',
  },
};
