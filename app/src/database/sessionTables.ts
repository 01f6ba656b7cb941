import type { Session } from '@cricket/core/contracts/session';
import type { Shot, ShotMotion, ShotWithMotion } from '@cricket/core/contracts/shot';
import { LargeRowTable } from './LargeRowTable';
import { Table } from './Table';

export const sessionsTable = new Table<Session>(
  'sessions',
  {
    playerId: { type: 'string' },
    sensorId: { type: 'string' },
    name: { type: 'string' },
    fieldSetupId: { type: 'number' },
    scoringOn: { type: 'boolean' },
    videoOn: { type: 'boolean' },
    sharedLive: { type: 'boolean' },
    chase: { type: 'json' },
    drill: { type: 'json' },
    state: { type: 'string', isIndexed: true },
    startedAt: { type: 'number', isIndexed: true },
    endedAt: { type: 'number', isOptional: true },
    localDate: { type: 'string', isIndexed: true },
    battingHand: { type: 'string' },
    calibration: { type: 'json' },
    summary: { type: 'json' },
  },
  {
    bestSpeed: ({ summary }) => summary.parameters.maxBatSpeed.best,
  },
);

export const shotsTable = new Table<Shot>('shots', {
  sessionId: { type: 'string', isIndexed: true },
  seq: { type: 'number' },
  timestamp: { type: 'number' },
  params: { type: 'json' },
  direction: { type: 'number' },
  runs: { type: 'number' },
  isOut: { type: 'boolean' },
  hasContact: { type: 'boolean' },
  impactTimeMs: { type: 'number' },
  videoId: { type: 'string', isOptional: true },
  videoOffsetMs: { type: 'number', isOptional: true },
});

/** Has the id of its shot. */
type MotionRow = ShotMotion & Pick<Shot, 'id' | 'sessionId'>;

export const shotMotionsTable = new LargeRowTable<MotionRow>('shotMotions', {
  sessionId: { type: 'string', isIndexed: true },
  path: { type: 'json' },
  events: { type: 'json' },
  rawMessage: { type: 'string' },
});

export function toMotionRow({ shot, motion }: ShotWithMotion): MotionRow {
  return { ...motion, id: shot.id, sessionId: shot.sessionId };
}
