import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface RecoveryBoundaryProps {
  /** Shown under the recovery screen's button. */
  extraAction?: ReactNode;
  children: ReactNode;
}

/** Shows a recovery screen after a render error, from which the user mounts `children` afresh. */
export function RecoveryBoundary({ extraAction, children }: RecoveryBoundaryProps): ReactNode {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <Screen>
          <EmptyState
            icon={TriangleAlert}
            iconColor="warningText"
            title="Something went wrong"
            message="That screen couldn’t be shown. Your sessions and shots are safe."
            action={{ title: 'Back to the app', onPress: resetErrorBoundary }}
          >
            {extraAction}
          </EmptyState>
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
