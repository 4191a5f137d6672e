import { Marked, type Token, type TokenizerExtension, type Tokens } from 'marked';

import { MARKER_PATTERN } from './articles';

export type Span = { type: 'text' | 'strong'; text: string } | { type: 'marker'; sourceId: string };

export type Block =
  | { type: 'heading'; text: string }
  | { type: 'paragraph'; spans: Span[] }
  | { type: 'list'; items: Span[][] }
  | { type: 'button'; label: string; route: string };

const LEADING_MARKER_PATTERN = new RegExp(`^${MARKER_PATTERN.source}`);

const markerExtension: TokenizerExtension = {
  name: 'marker',
  level: 'inline',
  tokenizer(markdown) {
    const match = LEADING_MARKER_PATTERN.exec(markdown);
    return match === null ? undefined : { type: 'marker', raw: match[0], sourceId: match[1] };
  },
};

const parser = new Marked({ extensions: [markerExtension] });

function convertInlineTokens(tokens: Token[] = []): Span[] {
  return tokens.flatMap((token): Span[] => {
    switch (token.type) {
      case 'text':
        // The text of a list item holds its inline tokens as children.
        return token.tokens
          ? convertInlineTokens(token.tokens)
          : [{ type: 'text', text: token.text }];
      case 'strong':
        return [{ type: 'strong', text: token.text }];
      case 'marker':
        return [{ type: 'marker', sourceId: token.sourceId }];
      default:
        throw new SyntaxError(`Unsupported inline token type "${token.type}": ${token.raw}`);
    }
  });
}

function convertParagraph(tokens: Token[] = []): Block {
  const [firstToken] = tokens;
  return tokens.length === 1 && firstToken?.type === 'link'
    ? { type: 'button', label: firstToken.text, route: firstToken.href }
    : { type: 'paragraph', spans: convertInlineTokens(tokens) };
}

function convertBlockToken(token: Token): Block {
  switch (token.type) {
    case 'heading':
      return { type: 'heading', text: token.text };
    case 'paragraph':
      return convertParagraph(token.tokens);
    case 'list':
      return {
        type: 'list',
        items: token.items.map((item: Tokens.ListItem) => convertInlineTokens(item.tokens)),
      };
    default:
      throw new SyntaxError(`Unsupported block token type "${token.type}": ${token.raw}`);
  }
}

/** Throws on syntax that the article screen cannot render, so that no text is silently dropped. */
export function parseMarkdown(markdown: string): Block[] {
  return parser
    .lexer(markdown)
    .filter((token) => token.type !== 'space')
    .map(convertBlockToken);
}
