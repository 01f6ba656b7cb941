import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { WeekItem } from '@cricket/core/contracts/schedule';
import { useMutation } from '@tanstack/react-query';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { setItemDone } from '../../database/scheduleItems';
import { useDatabase } from '../../database/useDatabaseQuery';
import { CheckCircle } from '../../ui/CheckCircle';
import { ErrorText } from '../../ui/ErrorText';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { usePlayerNames } from '../coaching/usePlayerNames';
import { useUser } from '../profile/useUser';
import { describeDrill, describeItemStatus } from './scheduleText';
import { useStartDrill } from './useStartDrill';

interface ScheduleRowProps {
  /** One item, or the equal items of several players. */
  items: WeekItem[];
  today: LocalDate;
  showsPlayerName: boolean;
  onPress: () => void;
}

export function ScheduleRow({
  items,
  today,
  showsPlayerName,
  onPress,
}: ScheduleRowProps): ReactNode {
  const [item] = items;
  const { colors } = useTheme();
  const database = useDatabase();
  const startDrill = useStartDrill();
  const isOwn = item.playerId === useUser().id;
  const playerNames = usePlayerNames();
  const playerName = showsPlayerName && playerNames.get(item.playerId);
  const hasLargeText = useHasLargeText();
  const toggle = useMutation({ mutationFn: () => setItemDone(database, item.id, !item.done) });
  const status = describeItemStatus(items, today);
  const isStartable = isOwn && !item.done;
  const mark = <CheckCircle isChecked={items.every(({ done }) => done)} />;
  const statusText = !isStartable && (
    <Text variant="captionStrong" color={status.color}>
      {status.text}
    </Text>
  );

  return (
    <Row style={[styles.row, { borderTopColor: colors.divider }]}>
      {isOwn ? (
        <Touchable
          role="checkbox"
          label={`${item.drill} done`}
          aria-checked={item.done}
          onPress={() => toggle.mutate()}
          style={styles.mark}
        >
          {mark}
        </Touchable>
      ) : (
        <View style={styles.mark}>{mark}</View>
      )}
      <Touchable
        label={[item.drill, playerName, describeDrill(item), status.text]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onPress()}
        style={styles.body}
      >
        <Column flex={1}>
          <Text variant="rowTitle" numberOfLines={2}>
            {item.drill}
          </Text>
          {playerName ? (
            <Text variant="captionStrong" numberOfLines={1}>
              {playerName}
            </Text>
          ) : null}
          <Text variant="caption" color="textSecondary">
            {describeDrill(item)}
          </Text>
          {item.notes ? (
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {item.notes}
            </Text>
          ) : null}
          {hasLargeText && statusText}
          <ErrorText message={getErrorMessage(toggle.error)} />
        </Column>
        {!hasLargeText && statusText}
      </Touchable>
      {isStartable && (
        <IconButton
          icon={Play}
          isFilled
          color="accent"
          background="surfaceRaised"
          label={`Start ${item.drill}`}
          onPress={() => startDrill(item)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1 },
  // Aligns the ring, and not its larger target, with the gutter.
  mark: { width: MIN_TARGET_SIZE, marginLeft: -11, alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 10,
  },
});
