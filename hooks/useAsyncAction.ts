import { useRef, useState } from 'react';

export interface AsyncAction<Arguments extends unknown[] = []> {
  /** Does nothing while a previous call is pending. Never rejects. */
  run: (...parameters: Arguments) => Promise<void>;
  isPending: boolean;
  hasFailed: boolean;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...parameters: Arguments) => Promise<unknown>,
  onFailure?: () => void,
): AsyncAction<Arguments> {
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isPendingRef = useRef(false);

  async function run(...parameters: Arguments): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setStatus('pending');
    try {
      await action(...parameters);
      setStatus('idle');
    } catch {
      setStatus('failed');
      onFailure?.();
    }
    isPendingRef.current = false;
  }

  return { run, isPending: status === 'pending', hasFailed: status === 'failed' };
}
