import type { Message } from '@cricket/core/contracts/live';
import type { Shot } from '@cricket/core/contracts/shot';
import type { ReactNode } from 'react';
import { ErrorText } from '../../../ui/ErrorText';
import { QueryView, type QueryState } from '../../../ui/QueryView';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import type { SessionWithShots } from '../../sessions/useSessionWithShots';
import { ChatBubble } from './ChatBubble';
import { ChatSheet } from './ChatSheet';
import { MessageRow } from './MessageRow';
import type { UnsentMessage } from './unsentMessages';

/** The key is the number of shots played before the messages. */
function groupByShotCount(messages: Message[], shots: Shot[]): Map<number, Message[]> {
  const groups = new Map<number, Message[]>();
  for (const message of messages) {
    const shotCount = shots.filter(({ timestamp }) => timestamp < message.sentAt).length;
    groups.set(shotCount, [...(groups.get(shotCount) ?? []), message]);
  }
  return groups;
}

interface ConversationSheetProps extends SessionWithShots {
  query: QueryState<Message[]>;
  unsentMessages: UnsentMessage[];
  onClose: () => void;
}

export function ConversationSheet(props: ConversationSheetProps): ReactNode {
  const { session, shots, query, unsentMessages, onClose } = props;
  return (
    <ChatSheet title="Coaching chat" shots={shots} onClose={onClose}>
      {(openCue) => (
        <>
          {unsentMessages.length > 0 && (
            <Column align="flex-end">
              {unsentMessages.map(({ id, text }) => (
                <ChatBubble key={id} text={text} isOwn />
              ))}
              <ErrorText message="Not sent before the session ended" />
            </Column>
          )}
          <QueryView query={query}>
            {(messages) => (
              <Transcript session={session} shots={shots} messages={messages} onOpenCue={openCue} />
            )}
          </QueryView>
        </>
      )}
    </ChatSheet>
  );
}

interface TranscriptProps extends SessionWithShots {
  messages: Message[];
  onOpenCue: (message: Message) => void;
}

function Transcript({
  session: { playerId },
  shots,
  messages,
  onOpenCue,
}: TranscriptProps): ReactNode {
  return (
    <>
      {messages.some(({ senderId }) => senderId !== playerId) && (
        <Text color="textSecondary">Tap a coach’s message to see what changed after it.</Text>
      )}
      {[...groupByShotCount(messages, shots)].map(([shotCount, group]) => (
        <Column key={shotCount}>
          <Text variant="overline" color="textSecondary" align="center" role="heading">
            {shotCount === 0 ? 'Before the first shot' : `After shot ${shotCount}`}
          </Text>
          {group.map((message) => (
            <MessageRow
              key={message.id}
              message={message}
              playerId={playerId}
              onOpenCue={onOpenCue}
            />
          ))}
        </Column>
      ))}
    </>
  );
}
