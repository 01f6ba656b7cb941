import { describeChase, getChaseState } from '../chase/chaseState';
import type { Chase, Session } from '../contracts/session';
import type { Shot } from '../contracts/shot';
import type { SpeedUnit } from '../contracts/user';
import { getOutcomeLabel } from '../scoring/describeScore';
import type { ParameterName } from '../swing/parameters';
import { toDisplayValue } from '../swing/units';

/** Covers the follow-through, the transfer and a retry. An older shot belongs to a backlog. */
const MAX_ANNOUNCEMENT_DELAY_MS = 8000;

type AnnouncedShot = Pick<Shot, 'params' | 'runs' | 'isOut'>;

interface AnnouncementInput {
  session: Pick<Session, 'scoringOn' | 'chase' | 'drill'>;
  /** In the order played, and not empty. */
  shots: AnnouncedShot[];
  spokenParameter: ParameterName;
  speedUnit: SpeedUnit;
  isPersonalBest: boolean;
}

export function isBacklogShot({ timestamp }: Pick<Shot, 'timestamp'>, now: number): boolean {
  return now - timestamp > MAX_ANNOUNCEMENT_DELAY_MS;
}

/** Returns null without a chase, and after the shot that decided it. */
export function formatChaseAnnouncement(
  chase: Chase | null,
  shots: AnnouncedShot[],
): string | null {
  if (!chase) return null;
  const state = getChaseState(chase, shots);
  return state.ballCount === shots.length ? `${describeChase(state)}.` : null;
}

/** Describes the last of `shots`: "Four. 92. 18 needed from 9." */
export function formatShotAnnouncement({
  session,
  shots,
  spokenParameter,
  speedUnit,
  isPersonalBest,
}: AnnouncementInput): string {
  const shot = shots[shots.length - 1];
  const name = session.drill?.focusParameter ?? spokenParameter;
  const value = Math.round(toDisplayValue(name, shot.params[name], speedUnit));
  const sentences = [
    session.scoringOn && `${getOutcomeLabel(shot)}.`,
    value < 0 ? `Minus ${-value}.` : `${value}.`,
    isPersonalBest && (name === 'maxBatSpeed' ? 'Personal best!' : 'Personal best bat speed!'),
    formatChaseAnnouncement(session.chase, shots),
  ];
  return sentences.filter(Boolean).join(' ');
}
