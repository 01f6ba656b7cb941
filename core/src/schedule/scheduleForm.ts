import { z } from 'zod';
import { playerIdsSchema } from '../contracts/planFields';
import { scheduleFieldsSchema, weekCountSchema } from '../contracts/schedule';
import { parseNumber } from '../text/parseNumber';

const numberTextSchema = z.string().transform(parseNumber);

export const scheduleFormSchema = scheduleFieldsSchema.extend({
  playerIds: playerIdsSchema,
  targetShots: numberTextSchema.pipe(scheduleFieldsSchema.shape.targetShots),
  /** Applies to a new series. */
  weekCount: numberTextSchema.pipe(weekCountSchema),
  /** Applies to an edit. */
  includesFollowing: z.boolean(),
});

export type ScheduleFormValues = z.input<typeof scheduleFormSchema>;
export type ScheduleFormResult = z.output<typeof scheduleFormSchema>;
