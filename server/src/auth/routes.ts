import { ApiError } from '@cricket/core/contracts/ApiError';
import { AUTH_MESSAGES, authEndpoints, type Credentials } from '@cricket/core/contracts/auth';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { registerEndpoints } from '../http/registerEndpoints';
import { hashPassword, verifyPassword } from './passwords';
import { findUserByEmail, insertUser, toUser, type UserRow } from './queries';
import { createSignIn, revokeSignIn, rotateTokens } from './tokens';

export function registerAuthRoutes(server: FastifyInstance, dependencies: Dependencies): void {
  const { database, getTime } = dependencies;

  async function createCredentials(user: UserRow): Promise<Credentials> {
    return { user: toUser(user), ...(await createSignIn(dependencies, user)) };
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

    refreshTokens: ({ body }) => rotateTokens(dependencies, body.refreshToken),

    async signOut({ body }) {
      await revokeSignIn(database, body.refreshToken);
      return {};
    },
  });
}
