import { z } from 'zod';
import { INVITE_CODE_LENGTH } from '../coaching/invites';
import { emptyResponseSchema, type EndpointMap } from './endpoint';
import { idSchema, localDateSchema, timeSchema } from './fields';
import { userSchema } from './user';

export const inviteCodeFormSchema = z.object({
  inviteCode: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
    .regex(
      new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
      `Enter the ${INVITE_CODE_LENGTH} letters and digits from your coach.`,
    ),
});

const inviteSchema = z.object({ id: idSchema, inviteCode: z.string(), expiresAt: timeSchema });

const coachSchema = userSchema.pick({ id: true, displayName: true }).extend({ linkId: idSchema });

const playerSchema = userSchema
  .pick({ id: true, displayName: true, battingHand: true })
  .extend({ linkId: idSchema, lastSessionDate: localDateSchema.nullable() });

export type Invite = z.infer<typeof inviteSchema>;
export type Coach = z.infer<typeof coachSchema>;
export type Player = z.infer<typeof playerSchema>;

export const coachingEndpoints = {
  createInvite: {
    method: 'POST',
    path: '/invites',
    summary: 'Create a single-use invite code',
    response: inviteSchema,
  },
  listInvites: {
    method: 'GET',
    path: '/invites',
    summary: 'Get the caller’s unused, unexpired invites, newest first',
    response: z.object({ invites: z.array(inviteSchema) }),
  },
  cancelInvite: {
    method: 'DELETE',
    path: '/invites/:inviteId',
    summary: 'Delete an unused invite',
    params: z.object({ inviteId: idSchema }),
    response: emptyResponseSchema,
  },
  previewInvite: {
    method: 'POST',
    path: '/invites/preview',
    summary: 'Get the name of the coach behind an invite code, without using the code',
    body: inviteCodeFormSchema,
    response: z.object({ coachName: z.string() }),
  },
  acceptInvite: {
    method: 'POST',
    path: '/invites/accept',
    summary: 'Use an invite code to link the caller to its coach',
    body: inviteCodeFormSchema,
    response: coachSchema,
  },
  revokeLink: {
    method: 'DELETE',
    path: '/links/:linkId',
    summary: 'End a link, as its player or its coach',
    params: z.object({ linkId: idSchema }),
    response: emptyResponseSchema,
  },
  getCoach: {
    method: 'GET',
    path: '/coach',
    summary: 'Get the caller’s coach',
    response: z.object({ coach: coachSchema.nullable() }),
  },
  listPlayers: {
    method: 'GET',
    path: '/players',
    summary: 'Get the caller’s linked players',
    response: z.object({ players: z.array(playerSchema) }),
  },
} satisfies EndpointMap;
