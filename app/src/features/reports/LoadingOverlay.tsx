import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spinner } from '../../ui/Spinner';

interface LoadingOverlayProps {
  isLoading: boolean;
  children: ReactNode;
}

/** Dims the previous report while the next one loads, so that it is not read as the answer to the new controls. */
export function LoadingOverlay({ isLoading, children }: LoadingOverlayProps): ReactNode {
  return (
    <View style={styles.fill}>
      <View collapsable={false} style={[styles.fill, isLoading && styles.dimmed]}>
        {children}
      </View>
      {isLoading && <Spinner label="Loading" style={styles.spinner} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexShrink: 1 },
  dimmed: { opacity: 0.3 },
  spinner: { position: 'absolute', top: 160, alignSelf: 'center' },
});
