import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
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

/** Fixed, so that the list can scroll by offset. A scroll to an index throws if that player has just left. */
const TAB_WIDTH = 184;
const LIST_PADDING = GUTTER - SPACING.xs;

function getTabOffset(index: number): number {
  return LIST_PADDING + index * TAB_WIDTH;
}

/** One tab for each live player. Renders nothing when there is nobody to switch to. */
export function LivePlayerTabs(props: FollowedSessions): ReactNode {
  const { selected, unreadSessionIds, selectSession } = props;
  const listRef = useRef<FlatList<LivePlayer>>(null);
  const { width: windowWidth } = useWindowDimensions();
  const livePlayers = useLivePlayers();
  const isSelected = ({ session }: LivePlayer): boolean => session.id === selected.sessionId;
  if (livePlayers.every(isSelected)) return null;

  function centerTab(index: number, { animated }: { animated: boolean }): void {
    const offset = Math.max(0, getTabOffset(index) - (windowWidth - TAB_WIDTH) / 2);
    listRef.current?.scrollToOffset({ offset, animated });
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="tablist"
      data={livePlayers}
      keyExtractor={({ session }) => session.id}
      getItemLayout={(_, index) => ({ index, length: TAB_WIDTH, offset: getTabOffset(index) })}
      onLayout={() => centerTab(livePlayers.findIndex(isSelected), { animated: false })}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <LivePlayerTab
          {...item}
          isSelected={isSelected(item)}
          hasUnreadMessage={unreadSessionIds.includes(item.session.id)}
          onPress={() => {
            selectSession(toSessionTarget(item.session));
            centerTab(index, { animated: true });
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
      style={styles.tab}
    >
      <Row gap={SPACING.sm} justify="space-between" style={[styles.pill, { backgroundColor }]}>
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
  list: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: LIST_PADDING },
  tab: { width: TAB_WIDTH, paddingHorizontal: SPACING.xs },
  pill: { minHeight: 36, paddingHorizontal: 14, borderRadius: RADII.full },
});
