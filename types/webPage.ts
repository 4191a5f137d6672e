export type WebPageFailure = 'offline' | 'insecure' | 'unavailable';

export interface WebPageViewProps {
  /** The https address of the first page. */
  url: string;
  /** Receives a ratio from 0 to 1 for each page. */
  onProgress: (ratio: number) => void;
  /** Receives the https address after a redirect or a followed link. */
  onUrlChange: (url: string) => void;
  /** The view is unusable afterward. Mount a new one to retry. */
  onFailure: (failure: WebPageFailure) => void;
}
