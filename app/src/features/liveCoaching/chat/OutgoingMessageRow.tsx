import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorText } from '../../../ui/ErrorText';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import type { OutgoingMessage, SessionFeed } from '../channel/SessionFeed';
import { ChatBubble } from './ChatBubble';

interface OutgoingMessageRowProps {
  feed: SessionFeed;
  message: OutgoingMessage;
}

export function OutgoingMessageRow({ feed, message }: OutgoingMessageRowProps): ReactNode {
  const { id, text, state, reason } = message;
  if (state === 'sending')
    return (
      <Row accessible justify="flex-end" gap={SPACING.sm}>
        <Text variant="label" color="textSecondary">
          Sending…
        </Text>
        <ChatBubble text={text} isOwn />
      </Row>
    );

  return (
    <Row isWrapping style={styles.failedRow}>
      <ChatBubble text={text} isOwn />
      <Row style={styles.shrinking}>
        <Column style={styles.shrinking}>
          <ErrorText message={reason ?? 'Not sent'} />
        </Column>
        <IconButton
          icon={Trash}
          label="Discard message"
          color="textSecondary"
          onPress={() => feed.discardMessage(id)}
        />
        <IconButton icon={RotateCw} label="Send again" onPress={() => feed.sendMessage(text, id)} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The controls sit before a short message and under a long one.
  failedRow: { flexDirection: 'row-reverse' },
  shrinking: { flexShrink: 1 },
});
