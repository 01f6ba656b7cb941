import type { Message } from '@cricket/core/contracts/live';
import { useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { GUTTER, SPACING } from '../../../ui/theme';
import { useUser } from '../../profile/useUser';
import type { OutgoingMessage, SessionFeed } from '../channel/SessionFeed';
import { Composer } from './Composer';
import { MessageRow } from './MessageRow';
import { OutgoingMessageRow } from './OutgoingMessageRow';
import { QuickReplies } from './QuickReplies';

const WORDING = {
  coach: {
    hint: 'Send a cue. Tap it later to see if it worked.',
    quickReplies: [
      'Good shot',
      'Higher backlift',
      'Head still',
      'Play straighter',
      'Swing faster',
      'Keep it down',
      'Finish higher',
    ],
  },
  player: {
    hint: 'Your coach’s messages are read aloud, so you can keep batting.',
    quickReplies: ['Got it', 'Better on that one?', 'What should I change?', 'Taking a break'],
  },
};

interface ChatProps {
  feed: SessionFeed;
  playerId: string;
  recipientName: string;
  onOpenCue: (message: Message) => void;
}

/** The messages, quick replies and input of a live session. Fills a parent that keeps it above the keyboard. */
export function Chat({ feed, playerId, recipientName, onOpenCue }: ChatProps): ReactNode {
  const { hint, quickReplies } = WORDING[useUser().id === playerId ? 'player' : 'coach'];
  const messages = useStore(feed.store, (state) => state.messages) ?? [];
  const outgoingMessages = useStore(feed.store, (state) => state.outgoingMessages);
  const items = [...messages, ...outgoingMessages].reverse();
  const listRef = useRef<FlatList<Message | OutgoingMessage>>(null);

  function sendText(text: string): void {
    feed.sendMessage(text);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <>
      {items.length === 0 ? (
        <Column flex={1} justify="center" style={styles.hint}>
          <Text variant="caption" color="textSecondary" align="center" numberOfLines={2}>
            {hint}
          </Text>
        </Column>
      ) : (
        // An inverted list keeps the newest message in view when the keyboard resizes it.
        <FlatList
          ref={listRef}
          inverted
          data={items}
          keyboardShouldPersistTaps="handled"
          style={styles.list}
          contentContainerStyle={styles.content}
          renderItem={({ item }) =>
            'state' in item ? (
              <OutgoingMessageRow feed={feed} message={item} />
            ) : (
              <MessageRow message={item} playerId={playerId} onOpenCue={onOpenCue} />
            )
          }
        />
      )}
      <QuickReplies texts={quickReplies} onSend={sendText} />
      <Composer feed={feed} recipientName={recipientName} onSend={sendText} />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: GUTTER, overflow: 'hidden' },
  list: { flex: 1 },
  content: { paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
});
