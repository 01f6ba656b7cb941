import type { Message } from '@cricket/core/contracts/live';
import type { Shot } from '@cricket/core/contracts/shot';
import { groupItems } from '@cricket/core/goals/groupItems';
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

function describePosition({ sentAt }: Message, shots: Shot[]): string {
  const shotCount = shots.filter(({ timestamp }) => timestamp < sentAt).length;
  return shotCount === 0 ? 'Before the first shot' : `After shot ${shotCount}`;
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
      {groupItems(messages, (message) => describePosition(message, shots)).map((group) => (
        <Column key={group[0].id}>
          <Text variant="overline" color="textSecondary" align="center" role="heading">
            {describePosition(group[0], shots)}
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
