import type { Article } from '@/types/article';

export const READING_TONE: Article = {
  id: 'reading-tone',
  title: 'Reading tone, and the liking gap',
  isFree: false,
  cover: 'speechBubbles',
  summary:
    'After meeting someone new, people tend to be liked more than they think.[^boothby-2018]',
  body: `
## Tone gets lost

“Ok.” Two letters and a period, and you’ve read it eleven times.

In five experiments, people overrated how well their tone came across in email. **Writers hear the tone they meant**, and forget that the reader can’t.[^kruger-2005]

Those studies were of university students, and of tones like sarcasm and humor.[^kruger-2005] Still, they raise a fair question. Could this message have sounded different in the sender’s head?

## Filling in the blank

People who dread rejection are more likely to read unclear behavior as deliberate rejection. In one set of studies, they read a new partner’s thoughtless acts that way too. The research was about a general trait, not ADHD or RSD.[^downey-1996]

That doesn’t make your reading wrong. It may be one of several that fit.

## The liking gap

After talking with someone new, people guessed that they were **liked less than they really were**. Researchers found this gap among:[^boothby-2018]

- Strangers in a lab
- Adults at a workshop
- First-year students living together

It showed up after short conversations and long ones. Among the students, it lasted for months. One reason is that people judge their own side of a conversation harshly.[^boothby-2018]

This is an average among new acquaintances, and the studies didn’t look at ADHD.[^boothby-2018] It can’t tell you what one particular person thinks.

## Two lists

When a message stings, try splitting it in two. First, what a camera would have seen: “She wrote ok.” Then, what you’re afraid it means: “She’s sick of me.”

Both lists matter. The feeling is real either way. But only the first list is something you know so far.

If it still bothers you later, you can ask. “I couldn’t tell the tone of that. Are we good?” is a whole message.
`,
  suggestion: {
    text: 'Pick one message you keep rereading, and sort what you know from what you fear.',
    buttonLabel: 'Check the facts',
    icon: 'evidence',
    route: '/skill/check-the-facts',
  },
};
