import { createResetCodeMail, type Mail } from '@cricket/core/accounts/mail';
import { ApiError } from '@cricket/core/contracts/ApiError';
import { AUTH_MESSAGES, authEndpoints, type Credentials } from '@cricket/core/contracts/auth';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { registerEndpoints } from '../http/registerEndpoints';
import { getNetworkKey } from '../rateLimits/getNetworkKey';
import { enforceRateLimit, resetRateLimit } from '../rateLimits/rateLimits';
import { deleteAccountData } from './deleteAccountData';
import { hashPassword, verifyPassword } from './passwords';
import {
  findUserByEmail,
  findUserById,
  insertUser,
  replacePassword,
  toUser,
  type UserRow,
} from './queries';
import { issueResetCode, redeemResetCode } from './resetCodes';
import { createSignIn, revokeSignIn, rotateTokens } from './tokens';

export function registerAuthRoutes(server: FastifyInstance, dependencies: Dependencies): void {
  const { database, getTime, sendMail } = dependencies;

  /** Runs after the response, whose timing and status would otherwise reveal that a mail was due. */
  function sendMailInBackground(mail: Mail): void {
    setImmediate(() =>
      sendMail(mail).catch((error) => server.log.error(error, 'mail delivery failed')),
    );
  }

  registerEndpoints(server, dependencies, authEndpoints, {
    async signUp({ body: { password, ...profile }, ipAddress }) {
      await enforceRateLimit(dependencies, 'signUpPerNetwork', getNetworkKey(ipAddress));
      const passwordHash = await hashPassword(password);
      const user = await insertUser(database, { ...profile, passwordHash, createdAt: getTime() });
      if (!user) throw new ApiError('conflict', AUTH_MESSAGES.emailTaken);
      return createCredentials(dependencies, user);
    },

    async signIn({ body: { email, password }, ipAddress }) {
      await enforceRateLimit(dependencies, 'signInPerNetwork', getNetworkKey(ipAddress));
      const user = await findVerifiedUser(dependencies, email, password);
      if (!user) throw new ApiError('forbidden', AUTH_MESSAGES.wrongCredentials);
      return createCredentials(dependencies, user);
    },

    refreshTokens: ({ body }) => rotateTokens(dependencies, body.refreshToken),

    async signOut({ body }) {
      await revokeSignIn(database, body.refreshToken);
      return {};
    },

    async requestResetCode({ body: { email }, ipAddress }) {
      await enforceRateLimit(dependencies, 'resetPerNetwork', getNetworkKey(ipAddress));
      await enforceRateLimit(dependencies, 'resetCodePerEmail', email);
      const code = await issueResetCode(dependencies, email);
      if (await findUserByEmail(database, email))
        sendMailInBackground(createResetCodeMail(email, code));
      return {};
    },

    async resetPassword({ body: { email, code, password }, ipAddress }) {
      await enforceRateLimit(dependencies, 'resetPerNetwork', getNetworkKey(ipAddress));
      const isCodeValid = await redeemResetCode(dependencies, email, code);
      const user =
        isCodeValid && (await replacePassword(database, email, await hashPassword(password)));
      if (!user) throw new ApiError('forbidden', AUTH_MESSAGES.wrongResetCode);
      await resetRateLimit(dependencies, 'passwordPerEmail', email);
      return createCredentials(dependencies, user);
    },

    async deleteAccount({ userId, body: { password } }) {
      const user = await findUserById(database, userId);
      if (!user) throw new ApiError('unauthorized', AUTH_MESSAGES.signedOut);
      if (!(await findVerifiedUser(dependencies, user.email, password)))
        throw new ApiError('forbidden', AUTH_MESSAGES.wrongPassword);
      await deleteAccountData(dependencies, user);
      return {};
    },
  });
}

async function createCredentials(dependencies: Dependencies, user: UserRow): Promise<Credentials> {
  return { user: toUser(user), ...(await createSignIn(dependencies, user)) };
}

/** Returns undefined, after the same work, for an unregistered `email` and for a wrong `password`. */
async function findVerifiedUser(
  dependencies: Dependencies,
  email: string,
  password: string,
): Promise<UserRow | undefined> {
  await enforceRateLimit(dependencies, 'passwordPerEmail', email);
  const user = await findUserByEmail(dependencies.database, email);
  if (!(await verifyPassword(user?.passwordHash, password))) return undefined;
  await resetRateLimit(dependencies, 'passwordPerEmail', email);
  return user;
}
