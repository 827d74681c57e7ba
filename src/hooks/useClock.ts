import { millisecondsInMinute } from 'date-fns/constants';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate } from '@/domain/quota/quota';

/**
 * Calls `onTick` at the start of each minute, which covers midnight and a changed clock or time zone,
 * and on a return to the foreground, since timers stop in the background.
 */
function subscribeToClock(onTick: () => void): () => void {
  function scheduleTick(): ReturnType<typeof setTimeout> {
    const delayMs = millisecondsInMinute - (Date.now() % millisecondsInMinute);
    return setTimeout(() => {
      timeout = scheduleTick();
      onTick();
    }, delayMs);
  }

  let timeout = scheduleTick();
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearTimeout(timeout);
    subscription.remove();
  };
}

export function useLocalDate(): string {
  return useSyncExternalStore(subscribeToClock, () => getLocalDate(new Date()));
}

export function useCurrentMinute(): Date {
  return new Date(
    useSyncExternalStore(subscribeToClock, () => startOfMinute(Date.now()).getTime()),
  );
}
