import type { LocalDate } from '@cricket/core/calendar/localDate';
import type { Goal } from '@cricket/core/contracts/goal';
import type { WeekItem } from '@cricket/core/contracts/schedule';

/** A player's plan is their goals and their schedule. */
export type PlanRoutes = {
  PlayerPlan: { playerId: string };
  Goal: { playerId: string; goalId: string };
  PastGoals: { playerId: string };
  /** `goalIds` are the equal goals of one assignment. */
  SquadGoal: { goalIds: string[] };
  /** `playerIds` holds either the user's own id or ids of linked players. With `goal`, the form edits it. */
  GoalForm: { playerIds: string[]; goal?: Goal };
  ScheduleForm: { playerIds: string[]; date: LocalDate; item?: WeekItem };
};
