import type { Mail } from '@cricket/core/accounts/mail';

/** Stands in for the SMTP server: reset codes appear in the terminal. */
export async function printMail({ to, subject, text }: Mail): Promise<void> {
  console.log(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`);
}
