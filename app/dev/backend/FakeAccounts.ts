import { createResetCodeMail, type Mail, type SendMail } from '@cricket/core/accounts/mail';
import { ApiError } from '@cricket/core/contracts/ApiError';
import {
  AUTH_MESSAGES,
  MAX_RESET_CODE_ATTEMPT_COUNT,
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MS,
  type authEndpoints,
  type Credentials,
} from '@cricket/core/contracts/auth';
import type { HandlersOf } from '@cricket/core/contracts/endpoint';
import type { Profile, User } from '@cricket/core/contracts/user';
import { v4 as createUuid } from 'uuid';
import { FakeSignIns } from './FakeSignIns';

interface Account {
  user: User;
  password: string;
}

interface ResetCode {
  code: string;
  expiresAt: number;
  attemptCount: number;
}

export interface FakeAccountsOptions {
  getTime?: () => number;
  /** Defaults to printing in the browser's console. */
  sendMail?: SendMail;
}

async function printMail({ to, text }: Mail): Promise<void> {
  console.log(`Mail to ${to}:\n${text}`);
}

export class FakeAccounts {
  private readonly accountsById = new Map<string, Account>();
  private readonly resetCodesByEmail = new Map<string, ResetCode>();
  private readonly deletionListeners: ((userId: string) => void)[] = [];
  private readonly getTime: () => number;
  private readonly sendMail: SendMail;
  private readonly signIns: FakeSignIns;

  readonly handlers: HandlersOf<typeof authEndpoints> = {
    signUp: ({ body: { password, ...profile } }) => {
      if (this.findAccountByEmail(profile.email))
        throw new ApiError('conflict', AUTH_MESSAGES.emailTaken);
      const user: User = {
        ...profile,
        id: createUuid(),
        speedUnit: 'kmh',
        createdAt: this.getTime(),
      };
      this.addAccount(user, password);
      return this.createCredentials(user);
    },

    signIn: ({ body }) => {
      const account = this.findAccountByEmail(body.email);
      if (account?.password !== body.password)
        throw new ApiError('forbidden', AUTH_MESSAGES.wrongCredentials);
      return this.createCredentials(account.user);
    },

    refreshTokens: ({ body }) => this.signIns.rotateTokens(body.refreshToken),

    signOut: ({ body }) => {
      this.signIns.revokeSignIn(body.refreshToken);
      return {};
    },

    requestResetCode: async ({ body: { email } }) => {
      const code = Math.random().toFixed(RESET_CODE_LENGTH).slice(-RESET_CODE_LENGTH);
      const expiresAt = this.getTime() + RESET_CODE_LIFETIME_MS;
      this.resetCodesByEmail.set(email, { code, expiresAt, attemptCount: 0 });
      if (this.findAccountByEmail(email)) await this.sendMail(createResetCodeMail(email, code));
      return {};
    },

    resetPassword: ({ body: { email, code, password } }) => {
      const account = this.findAccountByEmail(email);
      if (!this.redeemResetCode(email, code) || !account)
        throw new ApiError('forbidden', AUTH_MESSAGES.wrongResetCode);
      account.password = password;
      this.signIns.endSignIns(account.user.id, 'revoked');
      return this.createCredentials(account.user);
    },

    deleteAccount: ({ userId, body }) => {
      if (this.getAccount(userId).password !== body.password)
        throw new ApiError('forbidden', AUTH_MESSAGES.wrongPassword);
      for (const listener of this.deletionListeners) listener(userId);
      this.signIns.endSignIns(userId, 'accountDeleted');
      this.resetCodesByEmail.delete(this.getUser(userId).email);
      this.accountsById.delete(userId);
      return {};
    },
  };

  constructor({ getTime = () => Date.now(), sendMail = printMail }: FakeAccountsOptions = {}) {
    this.getTime = getTime;
    this.sendMail = sendMail;
    this.signIns = new FakeSignIns(getTime);
  }

  addAccount(user: User, password: string): void {
    this.accountsById.set(user.id, { user, password });
  }

  authenticateUser(accessToken: string): string {
    return this.signIns.authenticateUser(accessToken);
  }

  getUser(userId: string): User {
    return this.getAccount(userId).user;
  }

  updateProfile(userId: string, changes: Partial<Profile>): User {
    const account = this.getAccount(userId);
    account.user = { ...account.user, ...changes };
    return account.user;
  }

  /** Stands in for the server's cascades: `listener` removes the rows that the user owned. */
  addDeletionListener(listener: (userId: string) => void): void {
    this.deletionListeners.push(listener);
  }

  private getAccount(userId: string): Account {
    const account = this.accountsById.get(userId);
    if (!account) throw new Error(`no fake account has userId ${userId}`);
    return account;
  }

  private findAccountByEmail(email: string): Account | undefined {
    return [...this.accountsById.values()].find(({ user }) => user.email === email);
  }

  private redeemResetCode(email: string, code: string): boolean {
    const resetCode = this.resetCodesByEmail.get(email);
    if (!resetCode) return false;
    resetCode.attemptCount += 1;
    const isValid =
      resetCode.code === code &&
      resetCode.attemptCount <= MAX_RESET_CODE_ATTEMPT_COUNT &&
      this.getTime() < resetCode.expiresAt;
    if (isValid) this.resetCodesByEmail.delete(email);
    return isValid;
  }

  private createCredentials(user: User): Credentials {
    return { user, ...this.signIns.createSignIn(user.id) };
  }
}
