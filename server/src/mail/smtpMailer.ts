import type { SendMail } from '@cricket/core/accounts/mail';
import { createTransport } from 'nodemailer';

const SENDER_NAME = 'Cricket Bat Sensor';
const SMTP_TIMEOUT_MS = 20_000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Left to itself, nodemailer sends credentials and codes unencrypted to a server without STARTTLS. */
export function requiresTls(smtpUrl: string): boolean {
  return !LOOPBACK_HOSTNAMES.includes(new URL(smtpUrl).hostname);
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): SendMail {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: requiresTls(smtpUrl),
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async (mail) => {
    await transport.sendMail({ ...mail, from: { name: SENDER_NAME, address: senderAddress } });
  };
}
