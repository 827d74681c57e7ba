import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';

import {
  ShowSnackbarContext,
  type SnackbarRequest,
  VisibleSnackbarContext,
} from './snackbarContext';

const SNACKBAR_DURATION_MS = 5000;
/** A screen reader reaches the action last, after the whole screen. */
const SCREEN_READER_DURATION_MS = 30_000;

export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<SnackbarRequest | null>(null);
  // Changes before the next render, so each request gets exactly one of its two callbacks.
  const unsettledRequestRef = useRef<SnackbarRequest | null>(null);

  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const durationMs =
    isScreenReaderEnabled && request?.action ? SCREEN_READER_DURATION_MS : SNACKBAR_DURATION_MS;

  const replaceRequest = useCallback(
    (nextRequest: SnackbarRequest | null): SnackbarRequest | null => {
      const previousRequest = unsettledRequestRef.current;
      unsettledRequestRef.current = nextRequest;
      setRequest(nextRequest);
      return previousRequest;
    },
    [],
  );

  const showSnackbar = useCallback(
    (nextRequest: SnackbarRequest) => replaceRequest(nextRequest)?.onExpire?.(),
    [replaceRequest],
  );

  function pressAction(): void {
    replaceRequest(null)?.action?.onPress();
  }

  useEffect(() => {
    if (request === null) {
      return undefined;
    }
    const timeout = setTimeout(() => replaceRequest(null)?.onExpire?.(), durationMs);
    return () => clearTimeout(timeout);
  }, [request, durationMs, replaceRequest]);

  useAnnouncement(request?.message);

  return (
    <ShowSnackbarContext value={showSnackbar}>
      <VisibleSnackbarContext value={request && { request, pressAction }}>
        {children}
      </VisibleSnackbarContext>
    </ShowSnackbarContext>
  );
}
