import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { DiscardGuard } from '../../../navigation/DiscardGuard';
import type { ScreenProps } from '../../../navigation/routes';
import { useKeepAwake } from '../../../services/useKeepAwake';
import { useTheme } from '../../../ui/theme';
import { getFirstName } from '../../coaching/coachingText';
import { usePlayerNames } from '../../coaching/usePlayerNames';
import { JoinStatus } from './JoinStatus';
import { LivePlayerTabs } from './LivePlayerTabs';
import { useFollowedSessions } from './useFollowedSessions';
import { WatchedSession } from './WatchedSession';
import { WatchHeader } from './WatchHeader';

/** Does not use `Screen`, because the chat panel reaches the bottom edge and rises with the keyboard. */
export function WatchLiveScreen({ route }: ScreenProps<'WatchLive'>): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const followedSessions = useFollowedSessions(route.params);
  const { playerId, feed } = followedSessions.selected;
  const session = useStore(feed.store, (state) => state.session);
  const { unsentRecipientId, discardUnsentChats } = followedSessions;
  const playerNames = usePlayerNames();
  const getName = (id: string): string => playerNames.get(id) ?? 'Player';
  useKeepAwake();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the chat panel's padding for the home bar.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      <WatchHeader feed={feed} title={getName(playerId)} />
      <LivePlayerTabs {...followedSessions} />
      {session ? (
        <WatchedSession
          key={session.id}
          feed={feed}
          session={session}
          name={getFirstName(getName(playerId))}
        />
      ) : (
        <JoinStatus feed={feed} />
      )}
      <DiscardGuard
        isEnabled={unsentRecipientId !== undefined}
        title="Discard your message?"
        message={`What you wrote to ${getFirstName(getName(unsentRecipientId ?? playerId))} hasn’t been sent.`}
        onDiscard={discardUnsentChats}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
