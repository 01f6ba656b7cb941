import { describeChase, getChaseState } from '@cricket/core/chase/chaseState';
import Flag from 'lucide-react-native/icons/flag';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { formatCount } from '../../ui/format';
import { Notice } from '../../ui/Notice';
import type { SessionWithShots } from '../sessions/useSessionWithShots';

/** Renders nothing for a session without a chase. */
export function ChaseResult({ session: { chase }, shots }: SessionWithShots): ReactNode {
  if (!chase) return null;
  const state = getChaseState(chase, shots);
  const isWon = state.outcome === 'won';
  return (
    <Notice
      icon={isWon ? Trophy : Flag}
      isHighlighted={isWon}
      title={
        state.outcome === 'inProgress'
          ? `Unfinished: ${describeChase(state)}`
          : describeChase(state)
      }
      message={`${state.runs}/${state.outs} from ${formatCount(state.ballCount, 'ball')}, chasing ${chase.targetRuns} in ${formatCount(chase.overs, 'over')}.`}
    />
  );
}
