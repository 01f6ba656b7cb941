import { useEffect } from 'react';
import { useSpeakText } from '../../handsFree/useSpeakText';
import { useUser } from '../../profile/useUser';
import type { SessionFeed } from '../channel/SessionFeed';

/** Speaks each message from the coach once, but not the history of a resumed session. */
export function useMessageAnnouncements(feed: SessionFeed): void {
  const speakText = useSpeakText();
  const { id: userId } = useUser();
  useEffect(
    () =>
      feed.store.subscribe(({ messages }, { messages: previousMessages }) => {
        if (!messages || !previousMessages) return;
        const texts = messages
          .slice(previousMessages.length)
          .filter(({ senderId }) => senderId !== userId)
          .map(({ text }) => text);
        if (texts.length > 0) speakText(`Coach says: ${texts.join('\n')}`);
      }),
    [feed, userId, speakText],
  );
}
