import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ScreenFailure } from '@/components/shell/Failure';
import { reportError } from '@/services/crashReports';

import { covering } from './covering';

export const guardScreen = ({ children }: { children: ReactElement }) => (
  <covering.Wrapper>
    <ErrorBoundary FallbackComponent={ScreenFailure} onError={reportError}>
      {children}
    </ErrorBoundary>
  </covering.Wrapper>
);
