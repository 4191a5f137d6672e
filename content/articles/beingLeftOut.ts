import type { Article } from '@/types/article';

export const BEING_LEFT_OUT: Article = {
  id: 'being-left-out',
  title: 'Why being left out hurts',
  isFree: false,
  cover: 'boat',
  summary: 'Being left out hits people hard, even in a simple computer game.[^hartgerink-2015]',
  body: `
## Even a game can do it

You see the photos from a dinner you didn’t know about. Then comes the second sting: “Why do I care this much?”

Researchers have studied exclusion by leaving people out of a computer ball game. Across **120 studies with 11,869 people**, the effect was large. It held across genders, ages and countries.[^hartgerink-2015]

That was only a game in a lab.[^hartgerink-2015] You’re allowed to hurt when it’s people you love.

## Is it the same as physical pain?

You may have heard that it is. That idea is disputed.[^woo-2014]

In one study, people were left out of a ball game while in a brain scanner. An area that is also active in studies of physical pain responded more, especially in those who felt worse.[^eisenberger-2003]

A later study scanned 60 people as they felt painful heat, and as they looked at a photo of an ex. Each experience had **its own brain pattern**. Sharing brain areas didn’t make them the same thing.[^woo-2014]

That study wasn’t about ADHD. It questions how rejection works in the brain, not whether it hurts.[^woo-2014]

## The pull to disappear

In a very small study, five students with ADHD talked about being sensitive to rejection. Hiding the feeling and pulling away from people often left them lonely.[^rowney-smith-2026]

Across 75 studies, sensitivity to rejection was moderately tied to loneliness, anxiety and depression. Those are links, not proof that one causes another, and ADHD wasn’t among the things examined.[^gao-2017]

## When it really happened

Sometimes there’s an innocent reason. Sometimes you really were left out. You don’t have to settle which it was tonight, and you don’t have to talk yourself out of the hurt.

When you’re ready, think of one person who is easy to be around. A small hello is enough.
`,
  suggestion: {
    text: 'If it happened and can’t be changed, take a moment to stop fighting that. You don’t have to approve of it.',
    buttonLabel: 'Try Radical acceptance',
    icon: 'grounding',
    route: '/skill/radical-acceptance',
  },
};
