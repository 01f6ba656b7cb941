import type { Message } from '@cricket/core/contracts/live';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useUser } from '../../profile/useUser';
import { ChatBubble } from './ChatBubble';

interface MessageRowProps {
  message: Message;
  playerId: string;
  /** Called for a coach's message only. */
  onOpenCue: (message: Message) => void;
}

export function MessageRow({ message, playerId, onOpenCue }: MessageRowProps): ReactNode {
  const isOwn = useUser().id === message.senderId;
  const label = `${isOwn ? 'You' : message.senderName}: ${message.text}`;
  const style = [styles.row, isOwn && styles.ownRow];
  const bubble = <ChatBubble text={message.text} isOwn={isOwn} />;

  if (message.senderId === playerId)
    return (
      <View accessible aria-label={label} style={style}>
        {bubble}
      </View>
    );
  return (
    <Touchable
      label={label}
      accessibilityHint="Compares the shots before and after this message"
      onPress={() => onOpenCue(message)}
      style={style}
    >
      {bubble}
      <Icon source={ChartColumn} size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.sm,
  },
  ownRow: { flexDirection: 'row-reverse' },
});
