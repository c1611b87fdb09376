import { createTransport } from 'nodemailer';

import type { Mail, Mailer } from './Mailer';

const SMTP_TIMEOUT_MS = 10_000;

export class SmtpMailer implements Mailer {
  private readonly transport: ReturnType<typeof createTransport>;

  constructor(
    smtpUrl: string,
    private readonly senderAddress: string,
  ) {
    this.transport = createTransport({
      url: smtpUrl,
      // A code never crosses a network in clear text. A relay on this host needs no TLS.
      requireTLS: !['localhost', '127.0.0.1'].includes(new URL(smtpUrl).hostname),
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  }

  async send(mail: Mail): Promise<void> {
    await this.transport.sendMail({ ...mail, from: this.senderAddress });
  }
}
