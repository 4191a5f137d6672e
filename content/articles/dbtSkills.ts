import type { Article } from '@/types/article';

export const DBT_SKILLS: Article = {
  id: 'dbt-skills',
  title: 'What DBT skills can and can’t do',
  isFree: false,
  cover: 'anchor',
  summary:
    'In one trial, a DBT-based group for ADHD beat usual care on some measures, but not on managing emotions.[^halmoy-2022]',
  body: `
## Two examples

DBT stands for dialectical behavior therapy. Several of Leeward’s tools are based on its skills.

**Check the facts** asks six questions: about the feeling, the event, your reading of it, the threat you expect, the worst case, and whether the feeling fits.[^dbtselfhelp-check-the-facts]

**TIPP** works through the body, with cold, hard exercise, slow breathing and muscle relaxation. Cold water and hard exercise change your heart rate. They can be unsafe if you have a heart condition or disordered eating, take beta blockers, or handle temperature changes badly.[^dbtselfhelp-tipp]

Those descriptions come from a self-help site. They aren’t evidence that the skills work.[^dbtselfhelp-tipp]

## A hopeful result

In a small trial, 44 anxious or depressed adults had 16 weeks of DBT skills training or a support group. Skills training did more for managing emotions and for anxiety, but not reliably more for depression. **How much people used the skills** accounted for the difference.[^neacsiu-2014]

The trial wasn’t about ADHD, and many people dropped out.[^neacsiu-2014]

## A mixed result

Another trial assigned 121 adults with ADHD to a 14-week DBT-based group or to their usual care. The group did better on ADHD symptoms, quality of life and self-rated executive function. The gains held six months later.[^halmoy-2022]

But on managing emotions, there was **no difference** at 14 weeks.[^halmoy-2022] On that question, the two trials disagree.

## What an app can’t be

The ADHD trial tested a group treatment in clinics, not an app.[^halmoy-2022] Leeward can’t notice how you’re doing or adjust to you, and it isn’t therapy.

What it can do is keep a few steps close by, for a moment when you can’t remember any.

Treat each skill as an experiment. Keep the ones that help you. If one doesn’t, that tells you about the skill, not about your worth.
`,
  suggestion: {
    text: 'Pick one skill and walk through it once while things are calm.',
    buttonLabel: 'See the skills',
    icon: 'grounding',
    route: '/skills',
  },
};
