import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Numeral } from '../../../ui/Numeral';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { GUTTER, RADII, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useUser } from '../../profile/useUser';
import { formatAverage, formatScore } from '../../sessions/sessionText';
import { useLivePlayers } from '../liveQueries';
import type { FollowedSessions } from './useFollowedSessions';

/** One tab for each live player. Renders nothing when there is nobody to switch to. */
export function LivePlayerTabs(props: FollowedSessions): ReactNode {
  const { selected, unreadSessionIds, selectSession } = props;
  const { colors } = useTheme();
  const { speedUnit } = useUser();
  const livePlayers = useLivePlayers();
  if (livePlayers.every(({ session }) => session.id === selected.sessionId)) return null;
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {livePlayers.map(({ displayName, session: { id, playerId, scoringOn, summary } }) => {
        const isSelected = id === selected.sessionId;
        const hasUnreadMessage = unreadSessionIds.includes(id);
        const color = isSelected ? 'background' : 'textPrimary';
        const backgroundColor = isSelected ? colors.textPrimary : colors.surfaceRaised;
        return (
          <Touchable
            key={id}
            role="tab"
            label={hasUnreadMessage ? `${displayName}, new message` : displayName}
            aria-selected={isSelected}
            onPress={() => selectSession({ playerId, sessionId: id })}
          >
            <Row gap={SPACING.sm} style={[styles.tab, { backgroundColor }]}>
              {hasUnreadMessage && (
                <Icon source={MessageCircle} size={16} color="accent" isFilled />
              )}
              <Text variant="bodyStrong" color={color} numberOfLines={1}>
                {displayName}
              </Text>
              <Numeral
                size="table"
                color={color}
                value={
                  scoringOn
                    ? formatScore(summary)
                    : formatAverage(summary, 'maxBatSpeed', speedUnit)
                }
              />
            </Row>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER },
  tab: { maxWidth: 220, minHeight: 36, paddingHorizontal: 14, borderRadius: RADII.full },
});
