import { useState } from 'react';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';

/** Like useAsyncAction, and keeps the error, because sign-in has a message for each cause. */
export function useSignInAction<Arguments extends unknown[]>(
  action: (...parameters: Arguments) => Promise<void>,
): AsyncAction<Arguments> & { error: unknown; clearError: () => void } {
  const [error, setError] = useState<unknown>(null);
  const asyncAction = useAsyncAction((...parameters: Arguments) => {
    setError(null);
    return action(...parameters).catch((actionError: unknown) => {
      setError(actionError);
      throw actionError;
    });
  });
  return { ...asyncAction, error, clearError: () => setError(null) };
}
