import { ApiError } from '@cricket/core/contracts/ApiError';
import { AUTH_MESSAGES, type authEndpoints, type Credentials } from '@cricket/core/contracts/auth';
import type { HandlersOf } from '@cricket/core/contracts/endpoint';
import type { User } from '@cricket/core/contracts/user';
import { v4 as createUuid } from 'uuid';

export class FakeAccounts {
  private readonly accountsByEmail = new Map<string, { user: User; password: string }>();
  private readonly userIdsByToken = new Map<string, string>();

  readonly handlers: HandlersOf<typeof authEndpoints> = {
    signUp: ({ body: { password, ...profile } }) => {
      if (this.accountsByEmail.has(profile.email))
        throw new ApiError('conflict', AUTH_MESSAGES.emailTaken);
      const user: User = { ...profile, id: createUuid(), speedUnit: 'kmh', createdAt: Date.now() };
      this.addAccount(user, password);
      return this.createCredentials(user);
    },

    signIn: ({ body }) => {
      const account = this.accountsByEmail.get(body.email);
      if (account?.password !== body.password)
        throw new ApiError('forbidden', AUTH_MESSAGES.wrongCredentials);
      return this.createCredentials(account.user);
    },

    signOut: ({ body }) => {
      this.userIdsByToken.delete(body.accessToken);
      return {};
    },
  };

  addAccount(user: User, password: string): void {
    this.accountsByEmail.set(user.email, { user, password });
  }

  authenticateUser(accessToken: string): string {
    const userId = this.userIdsByToken.get(accessToken);
    if (!userId) throw new ApiError('unauthorized', AUTH_MESSAGES.signedOut);
    return userId;
  }

  private createCredentials(user: User): Credentials {
    const accessToken = createUuid();
    this.userIdsByToken.set(accessToken, user.id);
    return { user, accessToken };
  }
}
