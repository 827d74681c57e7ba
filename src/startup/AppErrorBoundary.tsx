import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useStores } from '@/stores/storesContext';

import { UnexpectedErrorScreen } from './UnexpectedErrorScreen';

/** Shows the error screen after a rendering error, and reports both those and uncaught errors. */
export function AppErrorBoundary({ children }: PropsWithChildren): ReactElement {
  const { reportCrash } = useStores();

  useEffect(() => {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      // The default handler ends the app on a fatal error, so the report goes first.
      void reportCrash(error).finally(() => defaultHandler(error, isFatal));
    });
    return () => ErrorUtils.setGlobalHandler(defaultHandler);
  }, [reportCrash]);

  return (
    <ErrorBoundary FallbackComponent={UnexpectedErrorScreen} onError={reportCrash}>
      {children}
    </ErrorBoundary>
  );
}
