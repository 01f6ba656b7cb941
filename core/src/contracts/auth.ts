import { z } from 'zod';
import { emptyResponseSchema, type EndpointMap } from './endpoint';
import { userSchema } from './user';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

export const AUTH_MESSAGES = {
  emailTaken: 'That e-mail already has an account. Sign in instead.',
  wrongCredentials: 'That e-mail and password don’t match.',
  signedOut: 'You’ve been signed out. Sign in again to carry on.',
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

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password.'),
});

export const signUpSchema = userSchema
  .pick({ displayName: true, role: true, battingHand: true })
  .extend({
    email: emailSchema,
    password: passwordSchema.min(
      MIN_PASSWORD_LENGTH,
      `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    ),
  });

export const credentialsSchema = z.object({ user: userSchema, accessToken: z.string() });

export type SignInInput = z.infer<typeof signInSchema>;
export type SignUpInput = z.infer<typeof signUpSchema>;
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
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke the token of this phone',
    isPublic: true,
    body: credentialsSchema.pick({ accessToken: true }),
    response: emptyResponseSchema,
  },
} satisfies EndpointMap;
