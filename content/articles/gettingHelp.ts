import type { Article } from '@/types/article';

export const GETTING_HELP: Article = {
  id: 'getting-help',
  title: 'When to get more help',
  isFree: true,
  cover: 'lifeRing',
  summary:
    'In a crisis, contact a crisis line; otherwise, go by how much it disrupts your life.[^nimh-need-help]',
  body: `
## If it’s urgent

Thoughts of death or of hurting yourself are a reason to get help.[^nimh-need-help] **Please don’t wait.** If a life is in danger or you can’t stay safe, call your emergency number or go to an emergency room.[^nhs-urgent-help]

[See crisis lines](/crisis)

A mental health emergency counts as much as a physical one. You won’t be wasting anyone’s time.[^nhs-urgent-help]

## If it’s wearing you down

For everything else, start with how much it disrupts your everyday life. If it’s mild and has lasted under two weeks, try self-care, and see a health care provider if it stays or gets worse.[^nimh-need-help]

Get professional help for severe symptoms that last two weeks or more, such as:[^nimh-need-help]

- Sleeping poorly
- Losing interest in things
- Being unable to manage daily tasks

You’re allowed to ask sooner than that, too.

## If it might be ADHD

See a doctor when ADHD symptoms get in the way of work, study or relationships. They may look at other explanations, such as anxiety or autism, and may refer you to a specialist.[^nhs-adhd-adults]

Medication isn’t the only option for adults. One national guideline also describes structured psychological support focused on ADHD, either alongside medication or for people who decline it or don’t find it helpful.[^nice-ng87]

## A plan for the worst days

A **safety plan** sets down, in order, what to do and who to turn to in a suicidal crisis.[^stanley-2012]

Across six studies of patients, not specific to ADHD, safety planning went with a lower risk of suicidal behavior. It made no measurable difference to suicidal thoughts.[^nuij-2021]

A large study of safety plans had clinicians make them and call afterward, so it can’t tell us about a plan made alone in an app.[^stanley-2018] If you can, go over yours with a professional.
`,
  suggestion: {
    text: 'Add one person you could call on a very hard day. One name is a start.',
    buttonLabel: 'Open my safety plan',
    icon: 'safety',
    route: '/safety-plan',
  },
};
