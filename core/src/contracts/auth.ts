import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { emptyResponseSchema, type EndpointMap } from './endpoint';
import { userSchema } from './user';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

export const ACCESS_TOKEN_LIFETIME_MS = 15 * millisecondsInMinute;
/** Counted from the latest refresh, so this is how long a phone can stay offline. */
export const SIGN_IN_LIFETIME_MS = 365 * millisecondsInDay;

export const RESET_CODE_LENGTH = 6;
export const RESET_CODE_LIFETIME_MINUTES = 15;
export const RESET_CODE_LIFETIME_MS = RESET_CODE_LIFETIME_MINUTES * millisecondsInMinute;
export const MAX_RESET_CODE_ATTEMPT_COUNT = 5;

export const AUTH_MESSAGES = {
  emailTaken: 'That e-mail already has an account. Sign in instead.',
  wrongCredentials: 'That e-mail and password don’t match.',
  wrongPassword: 'That isn’t your password.',
  wrongResetCode: 'That code is wrong or no longer works. Check it, or send a new one.',
  signedOut: 'You’ve been signed out. Sign in again to carry on.',
  accountDeleted: 'This account has been deleted.',
};

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your e-mail address.')
  .max(MAX_EMAIL_LENGTH, { error: `Use ${MAX_EMAIL_LENGTH} characters or fewer.`, abort: true })
  .regex(z.regexes.email, 'Enter an address like name@example.com.');

const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`);

const currentPasswordSchema = passwordSchema.min(1, 'Enter your password.');

const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

const resetCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`),
    `Enter the ${RESET_CODE_LENGTH} digits from the e-mail.`,
  );

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const signUpSchema = userSchema
  .pick({ displayName: true, role: true, battingHand: true })
  .extend({ email: emailSchema, password: newPasswordSchema });

export const requestResetCodeSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
  email: emailSchema,
  code: resetCodeSchema,
  password: newPasswordSchema,
});

export const deleteAccountSchema = z.object({ password: currentPasswordSchema });

const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export const credentialsSchema = tokenPairSchema.extend({ user: userSchema });

export type SignInInput = z.infer<typeof signInSchema>;
export type SignUpInput = z.infer<typeof signUpSchema>;
export type ResetPasswordInput = z.infer<typeof resetPasswordSchema>;
export type TokenPair = z.infer<typeof tokenPairSchema>;
export type Credentials = z.infer<typeof credentialsSchema>;

export const authEndpoints = {
  signUp: {
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Create an account and sign in',
    isPublic: true,
    body: signUpSchema,
    response: credentialsSchema,
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Sign in with e-mail and password',
    isPublic: true,
    body: signInSchema,
    response: credentialsSchema,
  },
  refreshTokens: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for a new token pair; `expired` if the account was deleted',
    isPublic: true,
    body: tokenPairSchema.pick({ refreshToken: true }),
    response: tokenPairSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke the tokens of this phone',
    isPublic: true,
    body: tokenPairSchema.pick({ refreshToken: true }),
    response: emptyResponseSchema,
  },
  requestResetCode: {
    method: 'POST',
    path: '/auth/reset-code',
    summary: 'E-mail a password reset code if the address has an account',
    isPublic: true,
    body: requestResetCodeSchema,
    response: emptyResponseSchema,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset-password',
    summary: 'Set a new password with an e-mailed code, sign in, and sign out every other phone',
    isPublic: true,
    body: resetPasswordSchema,
    response: credentialsSchema,
  },
  deleteAccount: {
    method: 'POST',
    path: '/auth/delete-account',
    summary: 'Delete the account and everything that it owns',
    body: deleteAccountSchema,
    response: emptyResponseSchema,
  },
} satisfies EndpointMap;
