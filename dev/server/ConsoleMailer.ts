import type { Mail, Mailer } from '../../server/src/adapters/mailer/Mailer';

export class ConsoleMailer implements Mailer {
  async send(mail: Mail): Promise<void> {
    console.log(`Sign-in code for ${mail.to}: ${mail.text.split('\n')[0]}`);
  }
}
