import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SyncFailureBanner } from '../../sync/SyncFailureBanner';
import { useSyncRefreshControl } from '../../sync/useSyncRefreshControl';
import type { SyncStatus } from '../../sync/useSyncStatus';
import type { ButtonProps } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { StumpsIllustration } from '../../ui/illustrations/StumpsIllustration';
import { GUTTER, SPACING } from '../../ui/theme';

const RESTORING = {
  icon: CloudDownload,
  title: 'Restoring your sessions…',
  message: 'The newest arrive first. You can start batting while you wait.',
};

const RESTORE_PAUSED = {
  icon: CloudOff,
  title: 'Waiting to restore your sessions',
  message: 'They’ll appear once you’re connected. You can bat without a signal.',
};

interface NoSessionsViewProps {
  syncStatus: SyncStatus;
  hasSensor: boolean;
  action: ButtonProps;
}

export function NoSessionsView({ syncStatus, hasSensor, action }: NoSessionsViewProps): ReactNode {
  const refreshControl = useSyncRefreshControl();
  const { isRestoring, isOnline, failureMessage } = syncStatus;
  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      {failureMessage ? <SyncFailureBanner message={failureMessage} /> : null}
      {isRestoring ? (
        <EmptyState
          {...(isOnline && !failureMessage ? RESTORING : RESTORE_PAUSED)}
          action={action}
        />
      ) : (
        <EmptyState
          illustration={<StumpsIllustration />}
          title={
            hasSensor
              ? 'No sessions yet – your bat is ready'
              : 'No sessions yet – pair your bat to start'
          }
          message="See your bat speed, a 3D replay and the runs you would have scored, for every shot."
          action={action}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
});
