import { CATEGORIES } from '@/types/episode';

import { suggestTool } from './toolSuggestion';

it('prefers the tool of the reaction style', () => {
  expect(suggestTool('criticism', { reactionStyle: 'confront' }).route).toBe('/drawer');
});

it('uses the category when the reaction style is null', () => {
  expect(suggestTool('criticism', { reactionStyle: null }).route).toBe('/defusion');
});

it.each(CATEGORIES)('suggests no private tool for %s without a profile', (category) => {
  expect(suggestTool(category, null).isPrivate).toBe(false);
});
