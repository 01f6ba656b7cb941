import type { LocalDate } from '@cricket/core/calendar/localDate';
import { ATTENTION_QUERY, type AttentionReason } from '@cricket/core/reports/attention';
import { STALLED_MISS_COUNT } from '@cricket/core/reports/goalHistory';
import { PARAMETERS } from '@cricket/core/swing/parameters';
import { formatValue, formatValueWithUnit } from '@cricket/core/swing/units';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStackNavigation } from '../../navigation/routes';
import { Avatar } from '../../ui/Avatar';
import { ListRow } from '../../ui/ListRow';
import { LiveBadge } from '../../ui/LiveBadge';
import { Numeral } from '../../ui/Numeral';
import { SectionHeader } from '../../ui/SectionHeader';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { describeLastSession } from '../coaching/coachingText';
import { useUser } from '../profile/useUser';
import { formatChange } from '../reports/reportText';
import { getTrendColor } from '../reports/trendStyle';
import { Sparkline } from './Sparkline';
import type { PlayerForm, RosterItem } from './useRosterItems';

const { parameter } = ATTENTION_QUERY;
/** With larger text, the name needs the sparkline's width. */
const MAX_SPARKLINE_FONT_SCALE = 1.3;
const MIN_FIGURE_WIDTH = 38;

function describeReason(reason: AttentionReason): string {
  switch (reason.kind) {
    case 'absent':
      return reason.dayCount === null
        ? 'No recent shots'
        : `No session for ${reason.dayCount} days`;
    case 'speedFalling':
      return 'Bat speed is falling';
    case 'goalStalled':
      return `${PARAMETERS[reason.parameter].label} goal missed ${STALLED_MISS_COUNT} times running`;
  }
}

interface RosterRowProps {
  item: RosterItem;
  today: LocalDate;
  /** Replaces the player's figures. */
  hasLiveBadge: boolean;
}

/** A row of the Players tab, under its section's header if it is the first. */
export function RosterRow({ item, today, hasLiveBadge }: RosterRowProps): ReactNode {
  const navigation = useStackNavigation();
  const { speedUnit } = useUser();
  const { player, form, section } = item;
  const reason = player.lastSessionDate === null ? null : form?.attentionReason;
  const warning = reason && describeReason(reason);
  const lastSession = reason?.kind === 'absent' ? undefined : describeLastSession(player, today);
  const { average = null, change = null } = form?.entry ?? {};
  const labelParts = [
    player.displayName,
    hasLiveBadge && 'Live now',
    warning,
    lastSession,
    average !== null && `average ${formatValueWithUnit(parameter, average, speedUnit)}`,
    change !== null && `change ${formatChange(parameter, change, speedUnit)}`,
  ];
  const figures =
    form && average !== null ? <FormFigures form={form} average={average} /> : undefined;
  return (
    <View>
      {section && <SectionHeader {...section} />}
      <ListRow
        title={player.displayName}
        subtitle={lastSession}
        label={labelParts.filter(Boolean).join(', ')}
        leading={<Avatar name={player.displayName} />}
        trailing={hasLiveBadge ? <LiveBadge text="Live now" /> : figures}
        onPress={() => navigation.navigate('Player', { playerId: player.id })}
      >
        {warning ? (
          <Text variant="caption" color="warningText">
            {warning}
          </Text>
        ) : null}
      </ListRow>
    </View>
  );
}

function FormFigures({
  form: { entry, attentionReason, valueSpan },
  average,
}: {
  form: PlayerForm;
  average: number;
}): ReactNode {
  const { speedUnit } = useUser();
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap={SPACING.sm}>
      {fontScale <= MAX_SPARKLINE_FONT_SCALE && (
        <Sparkline
          values={entry.averages}
          valueSpan={valueSpan}
          color={attentionReason ? 'warningText' : 'accent'}
        />
      )}
      <Column align="flex-end" style={{ minWidth: MIN_FIGURE_WIDTH }}>
        <Numeral size="parameter" value={formatValue(parameter, average, speedUnit)} />
        {entry.change !== null && (
          <Text variant="labelStrong" color={getTrendColor(parameter, entry.trend)}>
            {formatChange(parameter, entry.change, speedUnit)}
          </Text>
        )}
      </Column>
    </Row>
  );
}
