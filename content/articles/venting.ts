import type { Article } from '@/types/article';

export const VENTING: Article = {
  id: 'venting',
  title: 'Venting or cooling off',
  isFree: false,
  cover: 'bottle',
  summary:
    'In studies of anger, calming down helped, and getting worked up made no overall difference.[^kjaervik-2024]',
  body: `
## The urge to let it out

Sometimes hurt shows up as heat. The reply is already written in your head, and sending it feels like the only way to get some relief.

## The punching bag study

In one experiment, 600 people were angered by criticism of an essay. Then they did one of three things:[^bushman-2002]

- Hit a punching bag while thinking about the critic
- Hit it while thinking about fitness
- Just sat there

Those who dwelled on the critic ended up the angriest and the most aggressive. **Sitting still worked better than venting.**[^bushman-2002]

## The bigger picture

That was a single lab study. A later review pooled 154 studies with 10,189 people.[^kjaervik-2024]

Calming activities, such as breathing and meditation, lowered anger and aggression. That held even when they were delivered digitally.[^kjaervik-2024]

Activities that rev you up, such as hitting a bag or jogging, made no difference overall, though their results varied widely. The review was about anger, not rejection or ADHD.[^kjaervik-2024]

## What about writing it down?

The punching bag study didn’t test unsent messages.[^bushman-2002] So we can’t tell you that writing one will make you feel better.

The Drawer has a smaller job. It puts time between the writing and the sending. The words are kept, and nothing goes anywhere.

If you notice that writing is winding you up, stop there, even in the middle of a sentence. Park it, and spend the wait on something slow.

## You can still say it

Cooling off doesn’t mean that they were right, or that you have to stay quiet. Some things need saying.

When the timer ends, read the message again and ask what you want to happen next. You might keep every word. You might keep one line. Either way, you get to choose.
`,
  suggestion: {
    text: 'Next time a reply is burning, park it for 20 minutes and breathe while you wait.',
    buttonLabel: 'Open the Drawer',
    icon: 'drawer',
    route: '/drawer',
  },
};
