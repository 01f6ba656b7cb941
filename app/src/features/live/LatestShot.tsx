import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../navigation/routes';
import { Column, Row } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { SmallWagonWheel } from '../field/SmallWagonWheel';
import type { SessionWithShots } from '../sessions/useSessionWithShots';
import { ParameterGrid } from '../shots/ParameterGrid';
import { RecentShots } from './RecentShots';
import { RunningTotal } from './RunningTotal';
import { ShotHeadline } from './ShotHeadline';

/** `shots` must not be empty. */
export function LatestShot({ session, shots }: SessionWithShots): ReactNode {
  const navigation = useStackNavigation();
  const shot = shots[shots.length - 1];
  const openShot = (shotId: string): void =>
    navigation.navigate('ShotDetail', { sessionId: session.id, shotId });
  return (
    <>
      <ShotHeadline session={session} shot={shot} shotNumber={shots.length} />
      <Row justify="space-between" style={styles.middle}>
        <Column gap={SPACING.xs}>
          <RunningTotal session={session} />
          <RecentShots session={session} shots={shots} onSelectShot={openShot} />
        </Column>
        {session.scoringOn && <SmallWagonWheel session={session} size={160} />}
      </Row>
      <ParameterGrid params={shot.params} />
    </>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, paddingBottom: SPACING.sm } });
