import type { Article } from '@/types/article';

export const WAIT_AND_SPIRAL: Article = {
  id: 'wait-and-spiral',
  title: 'The wait and the spiral',
  isFree: false,
  cover: 'hourglass',
  summary:
    'Going over and over a hurt tends to deepen a low mood, not solve the problem.[^nolen-hoeksema-2008]',
  body: `
## The wait

You sent it. Nothing has come back. You check again.

One researcher who studies waiting puts the strain down to two things at once: **not knowing, and not being able to act**. She says many people would rather hear bad news than go on not knowing. That is her own summary, not a study.[^sweeny-2020-interview]

Law graduates waiting for bar exam results felt least well and slept worst at the start and the end of the wait. They rated their own health, and the study can’t show cause.[^howell-2016]

## The spiral

Going over and over your distress is called **rumination**. A review that centered on depression, not ADHD, found that it:[^nolen-hoeksema-2008]

- Deepens low mood
- Makes thinking darker
- Gets in the way of solving problems

In one study, 145 adults reported on stressful events during their days. The more they ruminated right after one, the worse their mood was the next time they were asked. That shows a link, not a cause, and the study wasn’t about ADHD.[^ruscio-2015]

In a small survey of 92 adults, most with past or current depression, those who were more sensitive to rejection reported more rumination six months later. It wasn’t about ADHD either.[^pearson-2011]

None of this makes the spiral your fault.

## Somewhere else to look

In dozens of experiments, a pleasant distraction lifted low mood. Surveys about distraction are less consistent, so the results don’t all agree.[^nolen-hoeksema-2008]

You could put on a familiar show, wash three dishes, or walk to the corner. You aren’t dropping the problem. You can come back to it when there’s something to do about it.

One way to return to the present is to notice five things you see, four you can touch, three you hear, two you smell and one you taste. That comes from a clinic’s blog, which offers no trial evidence.[^urmc-grounding]

If the thought comes back, you haven’t failed. Pick up where you left off.
`,
  suggestion: {
    text: 'Before you check your messages again, go through your five senses once.',
    buttonLabel: 'Try grounding',
    icon: 'grounding',
    route: '/skill/grounding',
  },
};
