import type { HandlersOf } from '@cricket/core/contracts/endpoint';
import {
  scheduleItemSchema,
  type scheduleEndpoints,
  type ScheduleItem,
} from '@cricket/core/contracts/schedule';
import { applySeriesChange } from '@cricket/core/schedule/applySeriesChange';
import { mergePushedItem } from '@cricket/core/schedule/mergePushedItem';
import { selectWeekItems } from '@cricket/core/schedule/selectWeekItems';
import { v4 as createUuid } from 'uuid';
import type { FakeAccess } from './FakeAccess';
import { FakePlanTable } from './FakePlanTable';
import type { FakeSync } from './FakeSync';

export class FakeSchedule {
  readonly table: FakePlanTable<ScheduleItem>;

  readonly handlers: HandlersOf<typeof scheduleEndpoints> = {
    listPlayerSchedule: ({ userId, params: { playerId }, query: { weekStart } }) => {
      this.access.requireAccess(userId, playerId);
      return { items: selectWeekItems(this.table.getPlayerRows(playerId), weekStart) };
    },

    listSquadSchedule: ({ userId: coachId, query: { weekStart } }) => ({
      items: this.access
        .getLinkedPlayerIds(coachId)
        .flatMap((playerId) => selectWeekItems(this.getCoachItems(coachId, playerId), weekStart)),
    }),

    changeSeries: ({ userId: coachId, params: { seriesId }, body: { playerIds, change } }) => {
      this.access.requireLinkedPlayers(coachId, playerIds);
      for (const playerId of playerIds) {
        const items = this.getCoachItems(coachId, playerId).filter(
          (item) => item.seriesId === seriesId,
        );
        const series = { seriesId, playerId, coachId, items };
        const { upsertedItems, deletedIds } = applySeriesChange(series, change, createUuid);
        for (const item of upsertedItems) this.table.saveRow(item);
        for (const id of deletedIds) this.table.removeRow(playerId, id);
      }
      return {};
    },
  };

  constructor(
    sync: FakeSync,
    private readonly access: FakeAccess,
  ) {
    this.table = new FakePlanTable(sync, access, {
      name: 'scheduleItems',
      rowSchema: scheduleItemSchema,
      isDeletable: true,
      mergeRow: mergePushedItem,
    });
  }

  private getCoachItems(coachId: string, playerId: string): ScheduleItem[] {
    return this.table.getPlayerRows(playerId).filter((item) => item.coachId === coachId);
  }
}
