import { createResetCodeMail } from '@cricket/core/accounts/mail';
import { setUpSmtpServer } from '../../test/smtpServer';
import { createSmtpMailer, requiresTls } from './smtpMailer';

const MAIL = createResetCodeMail('priya@example.com', '042137');
const smtpServer = setUpSmtpServer();

async function deliverMail() {
  const message = smtpServer.waitForMessage();
  await createSmtpMailer(smtpServer.smtpUrl, 'codes@example.com')(MAIL);
  return message;
}

test('delivers to the one recipient', async () => {
  expect((await deliverMail()).recipients).toEqual(['priya@example.com']);
});

test('delivers the code with its leading zero', async () => {
  expect((await deliverMail()).source).toContain('Your code is 042137');
});

test('names the app as the sender', async () => {
  expect((await deliverMail()).source).toContain('From: Cricket Bat Sensor <codes@example.com>');
});

test('authenticates with the credentials in the URL', async () => {
  expect((await deliverMail()).login).toBe('mailer:p@ss');
});

test('requires TLS from a server on another host', () => {
  expect(requiresTls('smtp://localhost:password@smtp.example.com:587')).toBe(true);
});
