import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState, type ReactNode } from 'react';
import { formatCount } from '../../../ui/format';
import { ListRow } from '../../../ui/ListRow';
import type { SessionWithShots } from '../../sessions/useSessionWithShots';
import { useConversation } from '../liveQueries';
import { ConversationSheet } from './ConversationSheet';

/** Opens the chat of a session that was shared live. Renders nothing if nobody wrote. */
export function ConversationRow({ session, shots }: SessionWithShots): ReactNode {
  const query = useConversation(session);
  const [isOpen, setIsOpen] = useState(false);
  const messageCount = query.data?.length;
  if (messageCount === 0 || !query.isFetched) return null;
  return (
    <>
      <ListRow
        icon={MessagesSquare}
        title="Coaching chat"
        subtitle={messageCount ? formatCount(messageCount, 'message') : 'Needs a connection'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConversationSheet
          session={session}
          shots={shots}
          query={query}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
