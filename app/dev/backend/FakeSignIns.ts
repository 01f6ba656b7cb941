import { ApiError } from '@cricket/core/contracts/ApiError';
import {
  ACCESS_TOKEN_LIFETIME_MS,
  AUTH_MESSAGES,
  SIGN_IN_LIFETIME_MS,
  type TokenPair,
} from '@cricket/core/contracts/auth';
import { v4 as createUuid } from 'uuid';

interface SignIn {
  userId: string;
  status: 'active' | 'revoked' | 'accountDeleted';
  expiresAt: number;
  /** The refresh token that was exchanged last. Its pair and the pairs issued for it are valid. */
  exchangedToken?: string;
}

interface IssuedPair extends TokenPair {
  signIn: SignIn;
  issuedAt: number;
  parentToken?: string;
}

/** The server's token rules, in memory. */
export class FakeSignIns {
  private readonly pairs: IssuedPair[] = [];

  constructor(private readonly getTime: () => number) {}

  createSignIn(userId: string): TokenPair {
    return this.issuePair({
      userId,
      status: 'active',
      expiresAt: this.getTime() + SIGN_IN_LIFETIME_MS,
    });
  }

  rotateTokens(refreshToken: string): TokenPair {
    const pair = this.pairs.find((candidate) => candidate.refreshToken === refreshToken);
    if (pair?.signIn.status === 'accountDeleted')
      throw new ApiError('expired', AUTH_MESSAGES.accountDeleted);
    if (!pair || !this.isPairValid(pair)) {
      this.revokeSignIn(refreshToken);
      throw new ApiError('unauthorized', AUTH_MESSAGES.signedOut);
    }
    pair.signIn.exchangedToken = refreshToken;
    pair.signIn.expiresAt = this.getTime() + SIGN_IN_LIFETIME_MS;
    return this.issuePair(pair.signIn);
  }

  authenticateUser(accessToken: string): string {
    const pair = this.pairs.find((candidate) => candidate.accessToken === accessToken);
    if (
      !pair ||
      !this.isPairValid(pair) ||
      this.getTime() >= pair.issuedAt + ACCESS_TOKEN_LIFETIME_MS
    )
      throw new ApiError('unauthorized', AUTH_MESSAGES.signedOut);
    return pair.signIn.userId;
  }

  revokeSignIn(refreshToken: string): void {
    const pair = this.pairs.find((candidate) => candidate.refreshToken === refreshToken);
    if (pair?.signIn.status === 'active') pair.signIn.status = 'revoked';
  }

  endSignIns(userId: string, status: 'revoked' | 'accountDeleted'): void {
    for (const { signIn } of this.pairs) {
      if (signIn.userId === userId && signIn.status === 'active') signIn.status = status;
    }
  }

  private isPairValid({ signIn, refreshToken, parentToken }: IssuedPair): boolean {
    return (
      signIn.status === 'active' &&
      this.getTime() < signIn.expiresAt &&
      [refreshToken, parentToken].includes(signIn.exchangedToken)
    );
  }

  private issuePair(signIn: SignIn): TokenPair {
    const tokenPair = { accessToken: createUuid(), refreshToken: createUuid() };
    this.pairs.push({
      ...tokenPair,
      signIn,
      issuedAt: this.getTime(),
      parentToken: signIn.exchangedToken,
    });
    return tokenPair;
  }
}
