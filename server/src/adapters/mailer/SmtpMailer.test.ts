import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { SmtpMailer } from './SmtpMailer';

const MAIL = { to: 'jila@example.com', subject: 'کۆدەکەت', text: '048291\n' };

async function startSmtpServer(options) {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    ...options,
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise(resolve => smtpServer.close(resolve)));
  return new SmtpMailer(
    `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    'code@diwan.example',
  );
}

test('delivers an Arabic-script mail to an SMTP server', async () => {
  const receivedMails = [];
  const mailer = await startSmtpServer({
    onData: async (stream, _session, done) => {
      receivedMails.push(await simpleParser(stream));
      done();
    },
  });

  await mailer.send(MAIL);

  expect(receivedMails).toMatchObject([
    { to: { text: MAIL.to }, subject: MAIL.subject, text: MAIL.text },
  ]);
});

test('rejects when the SMTP server refuses the recipient', async () => {
  const mailer = await startSmtpServer({
    onRcptTo: (_address, _session, done) => done(new Error('No such mailbox')),
  });

  await expect(mailer.send(MAIL)).rejects.toThrow('No such mailbox');
});
