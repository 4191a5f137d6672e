import type { Article } from '@/types/article';

export const LOOSENING_A_THOUGHT: Article = {
  id: 'loosening-a-thought',
  title: 'Loosening a thought',
  isFree: false,
  cover: 'balloon',
  summary:
    'In a very small study, repeating one harsh word took some of the sting out of it.[^masuda-2004]',
  body: `
## You don’t have to win the argument

“I’m too much.” You can debate a thought like that all night. Or you can try stepping back far enough to hear it as words.

That second move is called **defusion**. It comes from acceptance and commitment therapy, or ACT.[^healy-2008]

## One word, over and over

In eight single-person experiments, people took one word from a harsh thought about themselves and said it again and again, fast. The thought became less uncomfortable and less believable than it did after distraction or trying to control it.[^masuda-2004]

That is only eight people, and the study wasn’t about ADHD.[^masuda-2004]

## How long, and how fast

In two later studies, discomfort had dropped as far as it would after 3 to 10 seconds. How believable the thought felt took 20 to 30 seconds.[^masuda-2009]

In another, 32 people repeated a self-critical word for 30 seconds, at one of three speeds. Only **one repeat a second** kept both discomfort and believability down a month later. It was a small study, and its summary describes no untreated group to compare with.[^tyndall-2017]

That is why Leeward uses 30 seconds, with one pulse a second.

## Changing the wording

Results here are mixed. In one study, 60 people who weren’t patients rated harsh statements about themselves, shown either plainly or in a defused wording. The defused wording was less uncomfortable. But ratings of how believable it was went up, not down.[^healy-2008]

## If the number doesn’t move

Leeward asks how believable the thought feels. There is no right answer. If it stays put or goes up, you haven’t done it wrong.

It may feel silly. You can whisper, and you can stop at any time.

One exception: if the thought is about suicide or hurting yourself, skip this exercise and talk to a person.

[See crisis lines](/crisis)
`,
  suggestion: {
    text: 'Start with a thought that stings a little, not the worst one.',
    buttonLabel: 'Try Defusion',
    icon: 'defusion',
    route: '/defusion',
  },
};
