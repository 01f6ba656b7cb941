import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Shows a recovery screen after a render error, from which the user mounts `children` afresh. */
export function RecoveryBoundary({ children }: PropsWithChildren): ReactNode {
  return <ErrorBoundary FallbackComponent={RecoveryScreen}>{children}</ErrorBoundary>;
}

function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="That screen couldn’t be shown. Your sessions and shots are safe."
        action={{ title: 'Back to the app', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
