// Phone keyboards replace straight quotation marks with curly ones.
const EQUIVALENT_CHARACTERS = ["'‘’", '"“”'];
const GLOB_METACHARACTERS = '*?[';

function buildCharacterPattern(character: string): string {
  const equivalents = EQUIVALENT_CHARACTERS.find((group) => group.includes(character));
  if (equivalents !== undefined) {
    return `[${equivalents}]`;
  }
  const caseVariants = new Set([character, character.toLowerCase(), character.toUpperCase()]);
  const isLiteral = caseVariants.size === 1 && !GLOB_METACHARACTERS.includes(character);
  return isLiteral ? character : `[${[...caseVariants].join('')}]`;
}

/**
 * Returns a GLOB pattern for text that contains the words of query in order, in either case.
 * LIKE is not used because it ignores the case of ASCII letters only.
 */
export function buildSearchPattern(query: string): string {
  const wordPatterns = query
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word, buildCharacterPattern).join(''));
  return `*${wordPatterns.join('*')}*`;
}
