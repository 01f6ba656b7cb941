import { EventEmitter, once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Runs an SMTP server without TLS for the calling test file. The result gains `smtpUrl` in `beforeAll`. */
export function setUpSmtpServer() {
  const inbox = new EventEmitter();
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _, accept) =>
      accept(null, { user: `${username}:${password}` }),
    async onData(stream, { envelope, user }, accept) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      inbox.emit('message', { login: user, recipients, source: await text(stream) });
      accept();
    },
  });
  const smtpServer = { waitForMessage: async () => (await once(inbox, 'message'))[0] };
  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    smtpServer.smtpUrl = `smtp://mailer:p%40ss@127.0.0.1:${server.server.address().port}`;
  });
  afterAll(() => new Promise((resolve) => server.close(resolve)));
  return smtpServer;
}
