const HIGH_BELIEVABILITY = 7;

export const THOUGHT_PREFIX = 'I’m having the thought that…';

export const SELF_HARM_NOTE =
  'A thought about suicide or hurting yourself deserves a person, not an exercise. Tap the phone at the top for a crisis line.';

export function buildReframeSuggestions(word: string): string[] {
  return [
    `My mind is telling the “${word}” story again.`,
    `I can hear “${word}” without signing my name to it.`,
    `It hurts because I care, and “${word}” isn’t the whole picture.`,
  ];
}

export function getDefusionClosing(believability: number | null): {
  title: string;
  message: string;
} {
  if (believability !== null && believability >= HIGH_BELIEVABILITY) {
    return {
      title: 'Some thoughts stick',
      message: 'You didn’t do it wrong. It can feel true, and your next move is still yours.',
    };
  }
  return {
    title: 'You saw it as a thought',
    message: 'It may come back. You can notice it again and let it pass through.',
  };
}
