import { useMutation } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../ui/Banner';
import { Spinner } from '../ui/Spinner';
import { MIN_TARGET_SIZE, useTheme } from '../ui/theme';
import { useSyncEngine } from './SyncProvider';

export function SyncFailureBanner({ message }: { message: string }): ReactNode {
  const { colors } = useTheme();
  const engine = useSyncEngine();
  const retry = useMutation({ mutationFn: () => engine.retrySync() });
  return (
    <Banner
      icon={CloudAlert}
      title="Couldn’t sync"
      message={message}
      action={retry.isPending ? undefined : { title: 'Retry', onPress: retry.mutate }}
    >
      {retry.isPending && (
        <Spinner label="Retrying" size="small" color={colors.onWarning} style={styles.spinner} />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({ spinner: { width: MIN_TARGET_SIZE } });
