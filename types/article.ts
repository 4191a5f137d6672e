import type { FeatureIconName } from './icons';

export interface Source {
  id: string;
  title: string;
  authors: string;
  year: number | null;
  venue: string;
  url: string;
  /** What the source cannot show, in plain words for the reader. */
  limits: string;
}

/** A source with its number in one article. */
export interface Citation extends Source {
  marker: number;
}

export type CoverName =
  | 'anchor'
  | 'ball'
  | 'balloon'
  | 'boat'
  | 'bottle'
  | 'heart'
  | 'hourglass'
  | 'lifeRing'
  | 'rainbow'
  | 'speechBubbles'
  | 'storm'
  | 'sun';

export interface ArticleSuggestion {
  text: string;
  buttonLabel: string;
  icon: FeatureIconName;
  route: string;
}

export interface Article {
  /** Stored in read marks and backups, so it must not change. */
  id: string;
  title: string;
  isFree: boolean;
  cover: CoverName;
  /** One sentence of Markdown. Here and in body, [^id] cites the source with that id. */
  summary: string;
  body: string;
  suggestion: ArticleSuggestion;
}
