import type { Coach } from '@cricket/core/contracts/coaching';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Radio from 'lucide-react-native/icons/radio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Avatar } from '../../../ui/Avatar';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Stack';
import type { StatusPillProps } from '../../../ui/StatusPill';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { RADII, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { getFirstName } from '../../coaching/coachingText';
import type { FeedState, SessionFeed } from '../channel/SessionFeed';

function getStatus({ presence, outgoingMessages }: FeedState, name: string): StatusPillProps {
  if (outgoingMessages.some(({ state }) => state === 'failed'))
    return { icon: CircleAlert, color: 'dangerText', text: 'Your message wasn’t sent' };
  if (!presence) return { icon: RefreshCw, color: 'warningText', text: `Connecting to ${name}…` };
  if (presence.isCoachWatching)
    return { icon: Eye, color: 'accent', text: `Coach ${name} is watching` };
  return { icon: Radio, color: 'textSecondary', text: `Live · ${name} isn’t watching` };
}

interface CoachStripProps {
  coach: Coach;
  feed: SessionFeed;
  onPress: () => void;
}

/** Who is watching, and the coach's latest message. */
export function CoachStrip({ coach, feed, onPress }: CoachStripProps): ReactNode {
  const { colors } = useTheme();
  const state = useStore(feed.store);
  const status = getStatus(state, getFirstName(coach.displayName));
  const advice = state.messages?.filter(({ senderId }) => senderId === coach.id).at(-1)?.text;
  return (
    <Touchable
      label={['Open chat', status.text, advice].filter(Boolean).join('. ')}
      onPress={onPress}
      style={[styles.strip, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      <Avatar name={coach.displayName} />
      <Column flex={1}>
        <Row gap={SPACING.xs}>
          <Icon source={status.icon} size={16} color={status.color} />
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {status.text}
          </Text>
        </Row>
        <Text variant="rowTitle" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {advice ?? 'Send a message'}
        </Text>
      </Column>
      <Icon source={MessageCircle} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
});
