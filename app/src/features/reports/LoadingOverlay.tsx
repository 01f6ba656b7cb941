import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../ui/theme';

interface LoadingOverlayProps {
  isLoading: boolean;
  children: ReactNode;
}

/** Dims the previous report while the next one loads, so that it is not read as the answer to the new controls. */
export function LoadingOverlay({ isLoading, children }: LoadingOverlayProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.fill}>
      <View collapsable={false} style={[styles.fill, isLoading && styles.dimmed]}>
        {children}
      </View>
      {isLoading && (
        <ActivityIndicator
          aria-label="Loading"
          size="large"
          color={colors.accent}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexShrink: 1 },
  dimmed: { opacity: 0.3 },
  spinner: { position: 'absolute', top: 160, alignSelf: 'center' },
});
