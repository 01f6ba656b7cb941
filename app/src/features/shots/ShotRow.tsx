import type { Session } from '@cricket/core/contracts/session';
import type { Shot } from '@cricket/core/contracts/shot';
import { describeScore } from '@cricket/core/scoring/describeScore';
import { getFieldSetup } from '@cricket/core/scoring/fieldSetups';
import { formatValue, SPEED_UNIT_LABELS } from '@cricket/core/swing/units';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/ListRow';
import { Numeral } from '../../ui/Numeral';
import { useUser } from '../profile/useUser';
import { RunsBadge } from './RunsBadge';

/** "Four past mid-off", or the power index when the score game is off. */
export function describeShot(shot: Shot, session: Session): string {
  const result = session.scoringOn
    ? describeScore(shot, getFieldSetup(session.fieldSetupId))
    : `Power ${Math.round(shot.params.powerIndex)}`;
  return shot.hasContact ? result : `${result} · No contact`;
}

interface ShotRowProps {
  session: Session;
  shot: Shot;
  shotNumber: number;
  onPress: () => void;
}

export function ShotRow({ session, shot, shotNumber, onPress }: ShotRowProps): ReactNode {
  const { speedUnit } = useUser();
  const speed = formatValue('maxBatSpeed', shot.params.maxBatSpeed, speedUnit);
  const description = describeShot(shot, session);
  return (
    <ListRow
      title={`Shot ${shotNumber}`}
      subtitle={description}
      label={`Shot ${shotNumber}, ${description}, ${speed} ${SPEED_UNIT_LABELS[speedUnit]}`}
      leading={session.scoringOn && <RunsBadge score={shot} />}
      trailing={<Numeral size="parameter" value={speed} unit={SPEED_UNIT_LABELS[speedUnit]} />}
      onPress={onPress}
    />
  );
}
