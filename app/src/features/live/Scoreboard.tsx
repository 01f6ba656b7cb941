import type { Session } from '@cricket/core/contracts/session';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../navigation/routes';
import { Column, Row } from '../../ui/Stack';
import { GUTTER, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { SessionWithShots } from '../sessions/useSessionWithShots';
import { useShotWithMotion } from '../shotDetail/shotQueries';
import { SmallSwing } from '../swing/SmallSwing';
import { RECENT_SHOTS_WIDTH, RecentShots } from './RecentShots';
import { RunningTotal } from './RunningTotal';
import type { ScoreboardLayout } from './scoreboardLayout';
import { ShotHeadline } from './ShotHeadline';

interface ScoreboardProps extends SessionWithShots {
  layout: ScoreboardLayout;
}

/** Fills its parent with the last shot's result, the total and the swing. `shots` must not be empty. */
export function Scoreboard({ session, shots, layout }: ScoreboardProps): ReactNode {
  const navigation = useStackNavigation();
  const shot = shots[shots.length - 1];
  const openShot = (shotId: string): void =>
    navigation.navigate('ShotDetail', { sessionId: session.id, shotId });
  return (
    <Column style={StyleSheet.absoluteFill}>
      <ShotHeadline session={session} shot={shot} shotNumber={shots.length} layout={layout} />
      <Row flex={1}>
        <Column style={styles.totals}>
          <RunningTotal
            session={session}
            size={layout.totalSize}
            fitLength={layout.totalFitLength}
          />
          <RecentShots session={session} shots={shots} onSelectShot={openShot} />
        </Column>
        <Touchable
          label={`Open the 3D swing of shot ${shots.length}`}
          onPress={() => openShot(shot.id)}
          style={[styles.swing, { marginTop: -layout.swingOverlap }]}
        >
          <StoredSwing session={session} shotId={shot.id} />
        </Touchable>
      </Row>
    </Column>
  );
}

/** The motion has a query of its own, so that the values never wait for it. */
function StoredSwing({ session, shotId }: { session: Session; shotId: string }): ReactNode {
  const { data } = useShotWithMotion({ sessionId: session.id, shotId });
  if (!data) return null;
  return (
    <SmallSwing
      motion={data.motion}
      hasContact={data.shot.hasContact}
      battingHand={session.battingHand}
      calibration={session.calibration}
    />
  );
}

const styles = StyleSheet.create({
  // The scene's empty margin extends under the totals.
  totals: { width: RECENT_SHOTS_WIDTH, zIndex: 1 },
  swing: { flex: 1, alignSelf: 'stretch', marginLeft: -SPACING.sm, marginRight: -GUTTER },
});
