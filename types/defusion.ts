/** The stages that wait for input. "method" and "reframe" both belong to step 4. */
export type DefusionInputStage = 'thought' | 'distance' | 'word' | 'method' | 'reframe' | 'rating';
export type DefusionStage = DefusionInputStage | 'repetition' | 'closing';

/** Held in memory only. */
export interface DefusionAnswers {
  thought: string;
  word: string;
  reframe: string;
  believability: number | null;
}
