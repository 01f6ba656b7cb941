import type { Session } from '@cricket/core/contracts/session';
import type { Shot, ShotMotion } from '@cricket/core/contracts/shot';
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

/** A row has the id of its shot. */
export const shotMotionsTable = new Table<ShotMotion & Pick<Shot, 'id' | 'sessionId'>>(
  'shotMotions',
  {
    sessionId: { type: 'string', isIndexed: true },
    path: { type: 'json' },
    events: { type: 'json' },
    rawMessage: { type: 'string' },
  },
);
