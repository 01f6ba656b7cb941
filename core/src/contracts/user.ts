import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../limits';
import { createTextSchema, idSchema, timeSchema } from './fields';

export const ROLES = ['player', 'coach'] as const;
export const BATTING_HANDS = ['right', 'left'] as const;
export const SPEED_UNITS = ['kmh', 'mph'] as const;

export const profileSchema = z.object({
  displayName: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter your name.'),
  battingHand: z.enum(BATTING_HANDS),
  speedUnit: z.enum(SPEED_UNITS),
});

export const userSchema = profileSchema.extend({
  id: idSchema,
  email: z.string(),
  role: z.enum(ROLES),
  createdAt: timeSchema,
});

export type Profile = z.infer<typeof profileSchema>;
export type User = z.infer<typeof userSchema>;
export type Role = User['role'];
export type BattingHand = User['battingHand'];
export type SpeedUnit = User['speedUnit'];
