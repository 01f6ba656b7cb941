import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState, type ReactNode } from 'react';
import { formatCount } from '../../../ui/format';
import { ListRow } from '../../../ui/ListRow';
import type { SessionWithShots } from '../../sessions/useSessionWithShots';
import { useConversation } from '../liveQueries';
import { ConversationSheet } from './ConversationSheet';
import { useUnsentMessages } from './unsentMessages';

/** Opens the chat of a session that was shared live. Renders nothing if nobody wrote. */
export function ConversationRow({ session, shots }: SessionWithShots): ReactNode {
  const query = useConversation(session);
  const [isOpen, setIsOpen] = useState(false);
  const unsentMessages = useUnsentMessages(session.id, query.data ?? []);
  const isEmpty = !query.isFetched || query.data?.length === 0;
  if (isEmpty && unsentMessages.length === 0) return null;

  const subtitleParts = [
    query.data?.length && formatCount(query.data.length, 'message'),
    query.isError && !query.data && 'Needs a connection',
    unsentMessages.length > 0 && `${formatCount(unsentMessages.length, 'message')} not sent`,
  ];
  return (
    <>
      <ListRow
        icon={unsentMessages.length > 0 ? MessageSquareWarning : MessagesSquare}
        title="Coaching chat"
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConversationSheet
          session={session}
          shots={shots}
          query={query}
          unsentMessages={unsentMessages}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
