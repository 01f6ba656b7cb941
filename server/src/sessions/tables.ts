import type { Calibration, Chase, Drill } from '@cricket/core/contracts/session';
import type { PathPoint, Shot, SwingEvents } from '@cricket/core/contracts/shot';
import type { SessionSummary } from '@cricket/core/contracts/summary';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  json,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { battingHandEnum, users } from '../auth/tables';
import { epochTime } from '../database/columns';

/** `synced` is a state of the phone's copy only. */
export const sessionStateEnum = pgEnum('session_state', ['live', 'interrupted', 'ended']);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    playerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    sensorId: text().notNull(),
    name: text().notNull(),
    fieldSetupId: smallint().notNull(),
    scoringOn: boolean().notNull(),
    videoOn: boolean().notNull(),
    sharedLive: boolean().notNull(),
    chase: jsonb().$type<Chase>(),
    drill: jsonb().$type<Drill>(),
    state: sessionStateEnum().notNull(),
    startedAt: epochTime().notNull(),
    endedAt: epochTime(),
    localDate: date().notNull(),
    battingHand: battingHandEnum().notNull(),
    calibration: jsonb().$type<Calibration>().notNull(),
    summary: jsonb().$type<SessionSummary>().notNull(),
  },
  (table) => [
    index().on(table.playerId, table.startedAt, table.id),
    index().on(table.playerId, table.localDate),
    check('sessions_field_setup_range', sql`${table.fieldSetupId} BETWEEN 1 AND 7`),
    check(
      'sessions_ended_has_time',
      sql`(${table.state} = 'ended') = (${table.endedAt} IS NOT NULL)`,
    ),
  ],
);

export const shots = pgTable(
  'shots',
  {
    id: uuid().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    seq: integer().notNull(),
    timestamp: epochTime().notNull(),
    params: jsonb().$type<Shot['params']>().notNull(),
    direction: smallint().notNull(),
    runs: smallint().$type<Shot['runs']>().notNull(),
    isOut: boolean().notNull(),
    hasContact: boolean().notNull(),
    impactTimeMs: doublePrecision().notNull(),
    /** Has no foreign key, because a video stays on the phone until the player shares it. */
    videoId: uuid(),
    videoOffsetMs: integer(),
  },
  (table) => [
    index().on(table.sessionId, table.timestamp, table.seq),
    check('shots_seq_range', sql`${table.seq} BETWEEN 0 AND 65535`),
    check('shots_direction_range', sql`${table.direction} BETWEEN 0 AND 359`),
    check('shots_run_values', sql`${table.runs} IN (0, 1, 2, 4, 6)`),
  ],
);

export const shotMotions = pgTable('shot_motions', {
  shotId: uuid()
    .primaryKey()
    .references(() => shots.id, { onDelete: 'cascade' }),
  /** No query looks inside the path, and jsonb would convert each of its 2,000 numbers. */
  path: json().$type<PathPoint[]>().notNull(),
  events: jsonb().$type<SwingEvents>().notNull(),
  rawMessage: text().notNull(),
});
