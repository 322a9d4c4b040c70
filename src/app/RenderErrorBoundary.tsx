import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { FailureScreen } from '../screens/startup/FailureScreen';

interface RenderErrorBoundaryProps {
  onGoBack?: () => void;
  children: ReactNode;
}

/** Wraps each screen, so that a render error leaves the others and the emergency numbers working. */
export function RenderErrorBoundary({ onGoBack, children }: RenderErrorBoundaryProps) {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <FailureScreen failure="render" onRetry={resetErrorBoundary} onGoBack={onGoBack} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
