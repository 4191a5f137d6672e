import type { Skill } from '@/types/skill';

const CHECK_THE_FACTS: Skill = {
  id: 'check-the-facts',
  title: 'Check the facts',
  summary: 'When the story runs ahead',
  introduction: 'Sort what you know from what you fear. The feeling is real either way.',
  caution:
    'Thinking is hard at 8 out of 10 or more, so try breathing or grounding first. Some rejection is real, and this won’t ask you to pretend otherwise.',
  steps: [
    {
      kind: 'prompt',
      title: 'Name the feeling',
      instruction: 'Pick the loudest one. One word is enough.',
      icon: 'heart-outline',
      durationSeconds: 15,
      example: 'Ashamed. Hurt. Scared. Angry.',
    },
    {
      kind: 'prompt',
      title: 'What would a camera show?',
      instruction: 'Only what you saw or heard. Leave out “always” and “never.”',
      icon: 'videocam-outline',
      durationSeconds: 30,
      example: 'I wrote at noon. There’s no reply yet.',
    },
    {
      kind: 'prompt',
      title: 'What are you filling in?',
      instruction: 'Spot the guess, then find two other ways to read it.',
      icon: 'git-branch-outline',
      durationSeconds: 40,
      example: 'Maybe they’re annoyed. Or busy. Or they answered in their head.',
    },
    {
      kind: 'prompt',
      title: 'What do you expect next?',
      instruction: 'How likely is it? What else could happen?',
      icon: 'telescope-outline',
      durationSeconds: 30,
      example: 'They could pull away. They could also write tonight.',
    },
    {
      kind: 'prompt',
      title: 'Picture yourself coping',
      instruction: 'If the hard thing did happen, what would get you through the first day?',
      icon: 'umbrella-outline',
      durationSeconds: 30,
      example: 'It would hurt. I’d call my sister and go for a walk.',
    },
    {
      kind: 'prompt',
      title: 'Does the size fit?',
      instruction: 'Hold the feeling beside what you know. It may fit fully, partly or not much.',
      icon: 'resize-outline',
      durationSeconds: 25,
      example: 'Some worry fits. Being sure it’s over goes past what I know.',
    },
  ],
  closing: {
    title: 'You took a closer look',
    message: 'Whatever you found, the feeling deserves some kindness.',
  },
};

const OPPOSITE_ACTION: Skill = {
  id: 'opposite-action',
  title: 'Opposite action',
  summary: 'When you’d hide or lash out',
  introduction: 'When an urge would make things worse, take one small step the other way.',
  caution:
    'Don’t use this to move toward someone who is unsafe or who mistreats you. An urge to protect yourself from them is worth following.',
  steps: [
    {
      kind: 'prompt',
      title: 'Name the urge',
      instruction: 'What does this feeling want you to do?',
      icon: 'magnet-outline',
      durationSeconds: 20,
      example: 'Cancel tonight and go quiet for a week.',
    },
    {
      kind: 'prompt',
      title: 'Would it help?',
      instruction:
        'Think of tomorrow. If the urge fits the facts and helps you, you can stop here.',
      icon: 'help-circle-outline',
      durationSeconds: 25,
      example: 'I’d feel safer for an hour, then lonelier.',
    },
    {
      kind: 'prompt',
      title: 'Find a small opposite',
      instruction:
        'If it says hide, show up a little. If it says attack, step away kindly. If it says apologize again, wait.',
      icon: 'swap-horizontal-outline',
      durationSeconds: 35,
      example: 'I’ll go for twenty minutes.',
    },
    {
      kind: 'prompt',
      title: 'Let your body go first',
      instruction: 'Lift your head. Loosen your jaw. Open your hands.',
      icon: 'body-outline',
      durationSeconds: 15,
    },
    {
      kind: 'prompt',
      title: 'Pick the first move',
      instruction: 'Make it small enough to do in the next two minutes.',
      icon: 'footsteps-outline',
      durationSeconds: 25,
      example: 'Put my shoes on.',
    },
  ],
  closing: {
    title: 'One small step',
    message: 'You don’t have to feel ready. The feeling can come along.',
  },
};

const RADICAL_ACCEPTANCE: Skill = {
  id: 'radical-acceptance',
  title: 'Radical acceptance',
  summary: 'When it really happened',
  introduction: 'Rest from arguing with something that can’t be undone.',
  caution:
    'Accepting that it happened doesn’t mean it was okay, or that you should stay where you’re being harmed. If this brings up trauma, stop and try grounding.',
  steps: [
    {
      kind: 'prompt',
      title: 'Say what happened',
      instruction: 'One plain sentence, with no verdict on you.',
      icon: 'chatbubble-outline',
      durationSeconds: 20,
      example: 'They chose someone else.',
    },
    {
      kind: 'prompt',
      title: 'Notice the fight',
      instruction: 'Listen for “if only” and “this can’t be.” It makes sense that they’re here.',
      icon: 'thunderstorm-outline',
      durationSeconds: 20,
      example: 'If only I had said it differently.',
    },
    { kind: 'breathing', breathCount: 2 },
    {
      kind: 'prompt',
      title: 'Let it be true for now',
      instruction: 'Rest your hands, palms up, and say it in your own words.',
      icon: 'leaf-outline',
      durationSeconds: 20,
      example: 'I don’t like it, and it happened.',
    },
    {
      kind: 'prompt',
      title: 'Make room for the hurt',
      instruction: 'Sadness may show up. Speak to it as you would to a friend.',
      icon: 'heart-outline',
      durationSeconds: 25,
      example: 'Of course this hurts. It mattered to me.',
    },
    {
      kind: 'prompt',
      title: 'Choose one kind thing',
      instruction: 'What is still yours to do today?',
      icon: 'sunny-outline',
      durationSeconds: 20,
      example: 'Eat something warm. Text someone who’s glad to hear from me.',
    },
  ],
  closing: {
    title: 'That took courage',
    message: 'Acceptance comes and goes. You can turn toward it as often as you need.',
  },
};

export const THINKING_SKILLS = [CHECK_THE_FACTS, OPPOSITE_ACTION, RADICAL_ACCEPTANCE];
