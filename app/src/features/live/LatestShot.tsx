import type { Session } from '@cricket/core/contracts/session';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStackNavigation } from '../../navigation/routes';
import { Column, Row } from '../../ui/Stack';
import { GUTTER, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useGoalVerdicts } from '../goals/useGoalVerdicts';
import type { SessionWithShots } from '../sessions/useSessionWithShots';
import { useShotWithMotion } from '../shotDetail/shotQueries';
import { ParameterGrid } from '../shots/ParameterGrid';
import { SmallSwing } from '../swing/SmallSwing';
import { RecentShots } from './RecentShots';
import { RunningTotal } from './RunningTotal';
import { ShotHeadline } from './ShotHeadline';

/** In a shorter window the total is smaller, which leaves more room for the parameters. */
const MIN_FULL_SIZE_HEIGHT = 700;
const COMPACT_TOTAL_PROPS = { size: 'card', fitLength: 5.5 } as const;

/** `shots` must not be empty. */
export function LatestShot({ session, shots }: SessionWithShots): ReactNode {
  const navigation = useStackNavigation();
  const isShortWindow = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
  const shot = shots[shots.length - 1];
  const openShot = (shotId: string): void =>
    navigation.navigate('ShotDetail', { sessionId: session.id, shotId });
  const verdicts = useGoalVerdicts(session, shot);
  return (
    <>
      <ShotHeadline session={session} shot={shot} shotNumber={shots.length} />
      <Row style={styles.middle}>
        <Column gap={SPACING.xs} style={styles.totals}>
          <RunningTotal session={session} {...(isShortWindow && COMPACT_TOTAL_PROPS)} />
          <RecentShots session={session} shots={shots} onSelectShot={openShot} />
        </Column>
        <Touchable
          label={`Open the 3D swing of shot ${shots.length}`}
          onPress={() => openShot(shot.id)}
          style={styles.swing}
        >
          <StoredSwing session={session} shotId={shot.id} />
        </Touchable>
      </Row>
      <ParameterGrid params={shot.params} battingHand={session.battingHand} verdicts={verdicts} />
    </>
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
  middle: { flexGrow: 1 },
  // The scene's empty margin extends under the totals.
  totals: { zIndex: 1 },
  swing: { flex: 1, alignSelf: 'stretch', marginLeft: -SPACING.md, marginRight: -GUTTER },
});
