export const SLIP_PREFIX = 'I give myself permission to…';

export const SLIP_SUGGESTIONS = [
  'reply tomorrow instead of right now.',
  'ask what they meant before I assume.',
  'say no without explaining.',
  'hand in something good enough.',
  'rest before I’ve earned it.',
  'feel this much and still be okay.',
];
