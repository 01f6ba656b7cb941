import type { Session } from '@cricket/core/contracts/session';
import type { Shot, ShotWithMotion } from '@cricket/core/contracts/shot';
import { formatValue, SPEED_UNIT_LABELS } from '@cricket/core/swing/units';
import Maximize from 'lucide-react-native/icons/maximize-2';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../../navigation/routes';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Numeral } from '../../../ui/Numeral';
import { Column, Row } from '../../../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { GUTTER, SPACING } from '../../../ui/theme';
import { useGoalVerdicts } from '../../goals/useGoalVerdicts';
import { RecentShots } from '../../live/RecentShots';
import { RunningTotal } from '../../live/RunningTotal';
import { useCountUp } from '../../live/useCountUp';
import { useUser } from '../../profile/useUser';
import { formatAverage, formatBest } from '../../sessions/sessionText';
import type { SessionWithShots } from '../../sessions/useSessionWithShots';
import { ParameterGrid } from '../../shots/ParameterGrid';
import { RotatableSwing } from '../../swing/RotatableSwing';
import { useSwing } from './useSwing';

interface WatchedShotProps extends SessionWithShots {
  lastReceived: ShotWithMotion | null;
  /** Shown above the swing of the latest shot. */
  sensorPill: ReactNode;
}

/** Follows the latest of `shots`, which must not be empty, until the coach selects an earlier one. */
export function WatchedShot(props: WatchedShotProps): ReactNode {
  const { session, shots, lastReceived, sensorPill } = props;
  const navigation = useStackNavigation();
  const [selectedShotId, setSelectedShotId] = useState<string | null>(null);
  const latestShot = shots[shots.length - 1];
  const shot = shots.find(({ id }) => id === selectedShotId) ?? latestShot;
  const shotNumber = shots.indexOf(shot) + 1;
  const swing = useSwing(session, shot, lastReceived);
  const shotRoute = { playerId: session.playerId, sessionId: session.id, shotId: shot.id };
  const verdicts = useGoalVerdicts(session, shot);
  return (
    <>
      <Row align="stretch" style={styles.stage}>
        <Column gap={SPACING.sm} style={styles.figures}>
          <RunningTotal session={session} size="card" />
          <ShotSpeed key={shot.id} session={session} shot={shot} shotNumber={shotNumber} />
          <RecentShots
            session={session}
            shots={shots}
            onSelectShot={(shotId) => setSelectedShotId(shotId === latestShot.id ? null : shotId)}
          />
        </Column>
        <Column flex={1} align="flex-end">
          {shot === latestShot ? (
            sensorPill
          ) : (
            <Button
              isCompact
              title="Latest"
              label="Latest shot"
              icon={SkipForward}
              onPress={() => setSelectedShotId(null)}
            />
          )}
          <Column flex={1} justify="center" style={styles.swing}>
            {swing && <RotatableSwing {...swing} params={shot.params} />}
            <Column style={styles.expandButton}>
              <IconButton
                icon={Maximize}
                label={`Open shot ${shotNumber}`}
                color="textSecondary"
                onPress={() => navigation.navigate('ShotDetail', shotRoute)}
              />
            </Column>
          </Column>
        </Column>
      </Row>
      <ParameterGrid params={shot.params} battingHand={session.battingHand} verdicts={verdicts} />
    </>
  );
}

interface ShotSpeedProps {
  session: Session;
  shot: Shot;
  shotNumber: number;
}

function ShotSpeed({ session, shot, shotNumber }: ShotSpeedProps): ReactNode {
  const { speedUnit } = useUser();
  const speed = formatValue('maxBatSpeed', useCountUp(shot.params.maxBatSpeed), speedUnit);
  // With the score game off, the running total is the average.
  const reference = session.scoringOn
    ? `Session average ${formatAverage(session.summary, 'maxBatSpeed', speedUnit)}`
    : `Session best ${formatBest(session.summary, 'maxBatSpeed', speedUnit)}`;
  return (
    <Column>
      <Text
        variant="overline"
        color="textSecondary"
        role="heading"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {`Shot ${shotNumber} · ${SPEED_UNIT_LABELS[speedUnit]}`}
      </Text>
      <Numeral size="lead" color="accent" value={speed} style={styles.speed} />
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {shot.hasContact ? reference : 'No contact'}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  stage: { paddingBottom: SPACING.md },
  figures: { width: 160 },
  speed: { marginTop: -6, marginBottom: -2 },
  swing: { alignSelf: 'stretch', marginLeft: -SPACING.md, marginRight: -GUTTER },
  expandButton: { position: 'absolute', right: SPACING.xs, bottom: 0 },
});
