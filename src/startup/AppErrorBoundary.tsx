import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { UnexpectedErrorScreen } from './UnexpectedErrorScreen';

export function AppErrorBoundary({ children }: PropsWithChildren): ReactElement {
  return <ErrorBoundary FallbackComponent={UnexpectedErrorScreen}>{children}</ErrorBoundary>;
}
