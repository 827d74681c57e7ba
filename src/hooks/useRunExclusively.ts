import { useRef } from 'react';

/** Skips a task while another is running. A ref, because two presses can arrive before one render. */
export function useRunExclusively(): (task: () => Promise<unknown>) => Promise<void> {
  const isRunningRef = useRef(false);
  return async (task) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await task();
    } finally {
      isRunningRef.current = false;
    }
  };
}
