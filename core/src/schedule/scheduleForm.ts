import { z } from 'zod';
import { playerIdsSchema } from '../contracts/planFields';
import { scheduleFieldsSchema, weekCountSchema } from '../contracts/schedule';

const integerTextSchema = z
  .string()
  .transform((text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN));

export const scheduleFormSchema = scheduleFieldsSchema.extend({
  playerIds: playerIdsSchema,
  targetShots: integerTextSchema.pipe(scheduleFieldsSchema.shape.targetShots),
  /** Applies to a new series. */
  weekCount: integerTextSchema.pipe(weekCountSchema),
  /** Applies to an edit. */
  includesFollowing: z.boolean(),
});

export type ScheduleFormValues = z.input<typeof scheduleFormSchema>;
export type ScheduleFormResult = z.output<typeof scheduleFormSchema>;
