import { messageTextSchema } from '@cricket/core/contracts/live';
import { MAX_MESSAGE_LENGTH } from '@cricket/core/limits';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { ErrorText } from '../../../ui/ErrorText';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Stack';
import { TextField } from '../../../ui/TextField';
import { GUTTER, SPACING } from '../../../ui/theme';
import type { SessionFeed } from '../channel/SessionFeed';

const MIN_COUNTED_LENGTH = MAX_MESSAGE_LENGTH - 100;

interface ComposerProps {
  feed: SessionFeed;
  recipientName: string;
  onSend: (text: string) => void;
}

export function Composer({ feed, recipientName, onSend }: ComposerProps): ReactNode {
  const draft = useStore(feed.store, (state) => state.draft);
  const { data: text, error } = messageTextSchema.safeParse(draft);
  const { length } = draft.trim();

  function sendDraft(): void {
    if (!text) return;
    feed.setDraft('');
    onSend(text);
  }

  return (
    <Column gap={SPACING.xs} style={styles.composer}>
      <Row gap={SPACING.sm}>
        <Column flex={1}>
          {/* Has no maxLength, which would silently cut pasted text. */}
          <TextField
            isLabelHidden
            label="Message"
            placeholder={`Message ${recipientName}`}
            value={draft}
            onChangeText={(value) => feed.setDraft(value)}
            suffix={length >= MIN_COUNTED_LENGTH ? `${length}/${MAX_MESSAGE_LENGTH}` : undefined}
            enterKeyHint="send"
            submitBehavior="submit"
            onSubmitEditing={sendDraft}
          />
        </Column>
        <IconButton
          icon={ArrowUp}
          label="Send message"
          color="onAccent"
          background="accent"
          isDisabled={!text}
          onPress={sendDraft}
        />
      </Row>
      {length > 0 && <ErrorText message={error?.issues[0].message} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
