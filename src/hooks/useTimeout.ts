import { useEffect, useEffectEvent } from 'react';

/** Calls `callback` after `delayMs`. A new `delayMs` restarts the timeout, and null cancels it. */
export function useTimeout(callback: () => void, delayMs: number | null): void {
  const runCallback = useEffectEvent(callback);
  useEffect(() => {
    if (delayMs === null) {
      return undefined;
    }
    const timeout = setTimeout(() => runCallback(), delayMs);
    return () => clearTimeout(timeout);
  }, [delayMs]);
}
