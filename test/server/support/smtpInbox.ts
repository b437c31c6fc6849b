import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that keeps what it receives. */
export async function startSmtpInbox() {
  const mails = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      mails.push({ sender: envelope.mailFrom.address, recipients, source: await text(stream) });
      callback();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const getMail = (email) => mails.findLast(({ recipients }) => recipients.includes(email));
  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    getMail,
    getCode: (email) => /^(\d{6})\r$/m.exec(getMail(email).source)[1],
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
