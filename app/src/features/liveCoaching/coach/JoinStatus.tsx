import EyeOff from 'lucide-react-native/icons/eye-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../../services/Services';
import { EmptyState } from '../../../ui/EmptyState';
import { Spinner } from '../../../ui/Spinner';
import { GUTTER } from '../../../ui/theme';
import { BackToPlayersButton } from '../../coaching/BackToPlayersButton';
import { OFFLINE_TITLE } from '../../coaching/coachingText';
import type { SessionFeed } from '../channel/SessionFeed';

/** Stands in for a session that has not arrived, or that the server has refused. */
export function JoinStatus({ feed }: { feed: SessionFeed }): ReactNode {
  const { isOnline } = useStore(useServices().network);
  const { connection, refusal } = useStore(feed.store);
  if (!refusal && isOnline && connection !== 'rejoining')
    return <Spinner label="Joining" style={styles.content} />;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {refusal ? (
        <EmptyState icon={EyeOff} title="Live view closed" message={refusal.message}>
          <BackToPlayersButton />
        </EmptyState>
      ) : (
        <EmptyState
          icon={WifiOff}
          title={OFFLINE_TITLE}
          message="You’ll join as soon as the server can be reached."
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: 3 * GUTTER },
});
