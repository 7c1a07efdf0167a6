import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ScreenFailure } from '@/components/shell/Failure';
import { reportError } from '@/services/crashReports';

export const guardScreen = ({ children }: { children: ReactElement }) => (
  <ErrorBoundary FallbackComponent={ScreenFailure} onError={reportError}>
    {children}
  </ErrorBoundary>
);
