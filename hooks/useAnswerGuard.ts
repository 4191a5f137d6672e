import { useLayoutEffect, useRef } from 'react';

import { useServices } from './useServices';

const ANSWER_GUARD_MS = 400;

/**
 * Returns a function that is false for 400 ms after questionKey changes, so that a late or double
 * tap cannot answer the next question.
 */
export function useAnswerGuard(questionKey: string | number): () => boolean {
  const { clock } = useServices();
  const shownAtMsRef = useRef(0);

  useLayoutEffect(() => {
    shownAtMsRef.current = clock.getMonotonicMs();
  }, [clock, questionKey]);

  return () => clock.getMonotonicMs() - shownAtMsRef.current >= ANSWER_GUARD_MS;
}
