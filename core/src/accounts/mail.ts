import { RESET_CODE_LIFETIME_MINUTES } from '../contracts/auth';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

/** Holds no text that a user typed, because anyone can sign up with another person's address. */
export function createResetCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: 'Your Cricket Bat Sensor code',
    text: [
      `Your code is ${code}`,
      `Enter it in the app within ${RESET_CODE_LIFETIME_MINUTES} minutes to choose a new password.`,
      'If you did not ask for it, ignore this e-mail. Your password is unchanged.',
    ].join('\n\n'),
  };
}
