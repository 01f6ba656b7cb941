import { useDatabase } from '../../../database/useDatabaseQuery';
import { persistUnsentChat } from '../chat/unsentMessages';
import { SessionFeed } from './SessionFeed';
import { useChannelDependencies } from './useChannelDependencies';

/** Returns a function that creates a session's feed, whose unsent chat survives a relaunch. */
export function useFeedFactory(): (sessionId: string) => SessionFeed {
  const dependencies = useChannelDependencies();
  const database = useDatabase();
  return (sessionId) => {
    const feed = new SessionFeed(dependencies, sessionId);
    void persistUnsentChat(database, feed);
    return feed;
  };
}
