import type { Message } from '@cricket/core/contracts/live';
import type { Shot } from '@cricket/core/contracts/shot';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { UnsentMessage } from '../../../database/unsentChat';
import { ErrorText } from '../../../ui/ErrorText';
import { List } from '../../../ui/List';
import { QueryFallback, type QueryState } from '../../../ui/QueryView';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import type { SessionWithShots } from '../../sessions/useSessionWithShots';
import { ChatBubble } from './ChatBubble';
import { ChatSheet } from './ChatSheet';
import { MessageRow } from './MessageRow';

function describePosition({ sentAt }: Message, shots: Shot[]): string {
  const shotCount = shots.filter(({ timestamp }) => timestamp < sentAt).length;
  return shotCount === 0 ? 'Before the first shot' : `After shot ${shotCount}`;
}

interface ConversationProps extends SessionWithShots {
  query: QueryState<Message[]>;
  unsentMessages: UnsentMessage[];
}

export function ConversationSheet({
  onClose,
  ...props
}: ConversationProps & { onClose: () => void }): ReactNode {
  return (
    <ChatSheet title="Coaching chat" shots={props.shots} onClose={onClose}>
      {(openCue) => <Transcript {...props} onOpenCue={openCue} />}
    </ChatSheet>
  );
}

interface TranscriptProps extends ConversationProps {
  onOpenCue: (message: Message) => void;
}

function Transcript({
  session,
  shots,
  query,
  unsentMessages,
  onOpenCue,
}: TranscriptProps): ReactNode {
  const messages = query.data ?? [];
  const hasCues = messages.some(({ senderId }) => senderId !== session.playerId);
  return (
    <List
      data={messages}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        hasCues ? (
          <Text color="textSecondary">Tap a coach’s message to see what followed.</Text>
        ) : null
      }
      ListEmptyComponent={query.data ? null : <QueryFallback query={query} />}
      ListFooterComponent={<UnsentMessages messages={unsentMessages} />}
      renderItem={({ item, index }) => {
        const position = describePosition(item, shots);
        const isFirstAtPosition =
          index === 0 || position !== describePosition(messages[index - 1], shots);
        return (
          <>
            {isFirstAtPosition && (
              <Text
                variant="overline"
                color="textSecondary"
                align="center"
                role="heading"
                style={styles.group}
              >
                {position}
              </Text>
            )}
            <MessageRow message={item} playerId={session.playerId} onOpenCue={onOpenCue} />
          </>
        );
      }}
    />
  );
}

function UnsentMessages({ messages }: { messages: UnsentMessage[] }): ReactNode {
  if (messages.length === 0) return null;
  return (
    <Column align="flex-end" style={styles.group}>
      {messages.map(({ id, text }) => (
        <ChatBubble key={id} text={text} isOwn />
      ))}
      <ErrorText message="Not sent before the session ended" />
    </Column>
  );
}

const styles = StyleSheet.create({ group: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs } });
