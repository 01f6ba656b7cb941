// Fields that goals and schedule items share.
import { z } from 'zod';
import { MAX_PLAYERS_PER_COACH } from '../limits';
import { idSchema, localDateSchema } from './fields';

const PLAN_DATE_RANGE = { firstDate: '2000-01-01', lastDate: '2199-12-31' };

export const planDateSchema = localDateSchema.refine(
  (date) => PLAN_DATE_RANGE.firstDate <= date && date <= PLAN_DATE_RANGE.lastDate,
  'Choose a date from 2000 to 2199.',
);

export const playerIdsSchema = z
  .array(idSchema)
  .min(1, 'Choose at least one player.')
  .max(MAX_PLAYERS_PER_COACH, `Choose at most ${MAX_PLAYERS_PER_COACH} players.`);
