import type { Session } from '@cricket/core/contracts/session';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatClock } from '../../ui/format';
import { LiveBadge } from '../../ui/LiveBadge';
import { Numeral } from '../../ui/Numeral';
import { Column, Row } from '../../ui/Stack';
import { GUTTER, MIN_TARGET_SIZE, SPACING } from '../../ui/theme';
import { useCurrentTime } from '../../ui/useCurrentTime';
import { MuteButton } from '../handsFree/MuteButton';
import { SensorStatusPill } from '../pairing/SensorStatusPill';
import { RecordingBanners } from '../recording/RecordingBanners';

export function LiveHeader({ session }: { session: Session }): ReactNode {
  return (
    <Column style={styles.header}>
      <Row gap={SPACING.sm} style={styles.statusRow}>
        <LiveBadge />
        <Column flex={1}>
          <ElapsedTime startedAt={session.startedAt} />
        </Column>
        <MuteButton />
        <SensorStatusPill />
      </Row>
      <RecordingBanners />
    </Column>
  );
}

function ElapsedTime({ startedAt }: { startedAt: number }): ReactNode {
  return (
    <Numeral
      size="parameter"
      role="timer"
      fitLength={5}
      allowFontScaling={false}
      value={formatClock(useCurrentTime(1000) - startedAt)}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  statusRow: { minHeight: MIN_TARGET_SIZE },
});
