import type { SquadQuery } from '@cricket/core/contracts/report';

export type ReportRoutes = {
  /** Without `playerId`, the user's own report. The other fields set what it shows first. */
  Report: ({ playerId?: string } & Partial<SquadQuery>) | undefined;
  Squad: undefined;
};
