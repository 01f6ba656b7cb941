import { ApiError } from '@cricket/core/contracts/ApiError';
import { AUTH_MESSAGES, authEndpoints, type Credentials } from '@cricket/core/contracts/auth';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { registerEndpoints } from '../http/registerEndpoints';
import { hashPassword, verifyPassword } from './passwords';
import { findUserByEmail, insertUser, toUser, type UserRow } from './queries';
import { issueAccessToken, revokeAccessToken } from './tokens';

export function registerAuthRoutes(server: FastifyInstance, dependencies: Dependencies): void {
  const { database, getTime } = dependencies;

  async function createCredentials(user: UserRow): Promise<Credentials> {
    return { user: toUser(user), accessToken: await issueAccessToken(database, user.id) };
  }

  registerEndpoints(server, dependencies, authEndpoints, {
    async signUp({ body: { password, ...profile } }) {
      const passwordHash = await hashPassword(password);
      const user = await insertUser(database, { ...profile, passwordHash, createdAt: getTime() });
      if (!user) throw new ApiError('conflict', AUTH_MESSAGES.emailTaken);
      return createCredentials(user);
    },

    async signIn({ body }) {
      const user = await findUserByEmail(database, body.email);
      const isPasswordCorrect = await verifyPassword(user?.passwordHash, body.password);
      if (!user || !isPasswordCorrect)
        throw new ApiError('forbidden', AUTH_MESSAGES.wrongCredentials);
      return createCredentials(user);
    },

    async signOut({ body }) {
      await revokeAccessToken(database, body.accessToken);
      return {};
    },
  });
}
