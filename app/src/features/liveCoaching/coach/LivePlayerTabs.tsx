import { FlashList, type FlashListRef } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TAB_ROLE } from '../../../ui/accessibilityProps';
import { Icon } from '../../../ui/Icon';
import { Numeral } from '../../../ui/Numeral';
import { Row } from '../../../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { GUTTER, RADII, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useUser } from '../../profile/useUser';
import { formatAverage, formatScore } from '../../sessions/sessionText';
import { toSessionTarget, useLivePlayers, type LivePlayer } from '../liveQueries';
import type { FollowedSessions } from './useFollowedSessions';

/** Leaves the end of the previous tab in view. */
const INITIAL_SCROLL_PARAMS = { viewOffset: -3 * GUTTER };

/** One tab for each live player. Renders nothing when there is nobody to switch to. */
export function LivePlayerTabs(props: FollowedSessions): ReactNode {
  const { selected, unreadSessionIds, selectSession } = props;
  const listRef = useRef<FlashListRef<LivePlayer>>(null);
  const livePlayers = useLivePlayers();
  const isSelected = ({ session }: LivePlayer): boolean => session.id === selected.sessionId;
  if (livePlayers.every(isSelected)) return null;
  return (
    <FlashList
      ref={listRef}
      horizontal
      role="tablist"
      data={livePlayers}
      keyExtractor={({ session }) => session.id}
      initialScrollIndex={Math.max(0, livePlayers.findIndex(isSelected))}
      initialScrollIndexParams={INITIAL_SCROLL_PARAMS}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <LivePlayerTab
          {...item}
          isSelected={isSelected(item)}
          hasUnreadMessage={unreadSessionIds.includes(item.session.id)}
          onPress={() => {
            selectSession(toSessionTarget(item.session));
            void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
          }}
        />
      )}
    />
  );
}

interface LivePlayerTabProps extends LivePlayer {
  isSelected: boolean;
  hasUnreadMessage: boolean;
  onPress: () => void;
}

function LivePlayerTab(props: LivePlayerTabProps): ReactNode {
  const { displayName, session, isSelected, hasUnreadMessage, onPress } = props;
  const { colors } = useTheme();
  const { speedUnit } = useUser();
  const backgroundColor = isSelected ? colors.textPrimary : colors.surfaceRaised;
  const textProps = {
    color: isSelected ? 'background' : 'textPrimary',
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  } as const;
  const figure = session.scoringOn
    ? formatScore(session.summary)
    : formatAverage(session.summary, 'maxBatSpeed', speedUnit);
  return (
    <Touchable
      role={TAB_ROLE}
      label={hasUnreadMessage ? `${displayName}, new message` : displayName}
      aria-selected={isSelected}
      onPress={onPress}
    >
      <Row gap={SPACING.sm} style={[styles.tab, { backgroundColor }]}>
        {hasUnreadMessage && <Icon source={MessageCircle} size={16} color="accent" isFilled />}
        <Text variant="bodyStrong" numberOfLines={1} {...textProps}>
          {displayName}
        </Text>
        <Numeral size="table" value={figure} {...textProps} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER - SPACING.xs },
  tab: {
    maxWidth: 220,
    minHeight: 36,
    marginHorizontal: SPACING.xs,
    paddingHorizontal: 14,
    borderRadius: RADII.full,
  },
});
