import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { HandlersOf } from '@cricket/core/contracts/endpoint';
import {
  goalSchema,
  type Goal,
  type goalEndpoints,
  type JudgedGoal,
} from '@cricket/core/contracts/goal';
import { getCurrentAverage } from '@cricket/core/goals/currentAverage';
import { judgeGoal, keepLatestPeriod } from '@cricket/core/goals/judgeGoal';
import { mergePushedGoal } from '@cricket/core/goals/mergePushedGoal';
import { toSessionSums } from '@cricket/core/goals/sessionSum';
import { DEFAULT_TIME_ZONE, toZonedDate } from '@cricket/core/goals/timeZone';
import { v4 as createUuid } from 'uuid';
import type { FakeAccess } from './FakeAccess';
import { FakePlanTable } from './FakePlanTable';
import type { FakeSessions } from './FakeSessions';
import type { FakeSync } from './FakeSync';

const UNARCHIVED_FIELDS = { archivedAt: null, archivedDate: null };

export class FakeGoals {
  readonly table: FakePlanTable<Goal>;
  readonly timeZonesByPlayerId = new Map<string, string>();

  readonly handlers: HandlersOf<typeof goalEndpoints> = {
    listPlayerGoals: ({ userId, params: { playerId } }) => ({
      goals: this.judgeGoals(userId, playerId),
      today: this.getPlayerDate(playerId),
    }),

    listSquadGoals: ({ userId }) => ({
      goals: this.fakes.access
        .getLinkedPlayerIds(userId)
        .flatMap((playerId) => this.judgeGoals(userId, playerId))
        .filter(({ goal, state }) => goal.coachId === userId && state !== 'archived')
        .map(keepLatestPeriod),
    }),

    assignGoal: ({ userId: coachId, params: { assignmentId }, body: { playerIds, fields } }) => {
      this.fakes.access.requireLinkedPlayers(coachId, playerIds);
      for (const playerId of playerIds) {
        const key = { playerId, coachId, assignmentId };
        const goal = this.findGoal(key) ?? { ...key, id: createUuid(), ...UNARCHIVED_FIELDS };
        this.table.saveRow({ ...goal, ...fields });
      }
      return {};
    },

    setGoalsArchived: ({ userId: coachId, params: { assignmentId }, body }) => {
      this.fakes.access.requireLinkedPlayers(coachId, body.playerIds);
      for (const playerId of body.playerIds) {
        const goal = this.findGoal({ playerId, coachId, assignmentId });
        if (!goal) continue;
        const archivedFields = {
          archivedAt: goal.archivedAt ?? this.getTime(),
          archivedDate: goal.archivedDate ?? this.getPlayerDate(playerId),
        };
        this.table.saveRow({ ...goal, ...(body.isArchived ? archivedFields : UNARCHIVED_FIELDS) });
      }
      return {};
    },

    listCurrentAverages: ({ userId, query: { parameter } }) => {
      const entries = this.fakes.access.getLinkedPlayerIds(userId).map((playerId) => {
        const sessions = this.fakes.sessions.getVisibleSessions(userId, playerId);
        return [
          playerId,
          getCurrentAverage(toSessionSums(sessions, parameter), this.getPlayerDate(playerId)),
        ];
      });
      return { averages: Object.fromEntries(entries) };
    },

    setTimeZone: ({ userId, body: { timeZone } }) => {
      this.timeZonesByPlayerId.set(userId, timeZone);
      return {};
    },
  };

  constructor(
    private readonly fakes: { sync: FakeSync; access: FakeAccess; sessions: FakeSessions },
    private readonly getTime: () => number = Date.now,
  ) {
    this.table = new FakePlanTable(fakes.sync, fakes.access, {
      name: 'goals',
      rowSchema: goalSchema,
      isDeletable: false,
      mergeRow: mergePushedGoal,
    });
  }

  getPlayerDate(playerId: string): LocalDate {
    return toZonedDate(this.getTime(), this.timeZonesByPlayerId.get(playerId) ?? DEFAULT_TIME_ZONE);
  }

  /** Throws `notFound` unless `viewerId` has access to the player. */
  judgeGoals(viewerId: string, playerId: string): JudgedGoal[] {
    const sessions = this.fakes.sessions.getVisibleSessions(viewerId, playerId);
    const today = this.getPlayerDate(playerId);
    return this.table
      .getPlayerRows(playerId)
      .map((goal) => judgeGoal(goal, toSessionSums(sessions, goal.parameter), today));
  }

  deleteUserRows(userId: string): void {
    this.table.deleteUserRows(userId);
    this.timeZonesByPlayerId.delete(userId);
  }

  private findGoal(key: Pick<Goal, 'playerId' | 'coachId' | 'assignmentId'>): Goal | undefined {
    return this.table
      .getPlayerRows(key.playerId)
      .find((goal) => goal.coachId === key.coachId && goal.assignmentId === key.assignmentId);
  }
}
