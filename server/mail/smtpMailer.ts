import { createTransport } from 'nodemailer';

import { CODE_LIFETIME_MINUTES } from '../../common/api/auth';
import type { CodeMail, Mailer } from './Mailer';

const SMTP_TIMEOUT_MS = 10_000;

const INSTRUCTIONS: Record<CodeMail['purpose'], string> = {
  signIn: 'Enter this code in Sixteens to sign in:',
  deleteAccount: 'Enter this code on the web page to delete your Sixteens account:',
};

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendCode({ email, code, purpose }) {
      await transport.sendMail({
        from,
        to: { name: '', address: email },
        subject: `${code} is your Sixteens code`,
        text: [
          INSTRUCTIONS[purpose],
          code,
          `It works once, within ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
          "If you didn't ask for it, you can ignore this e-mail.",
        ].join('\n\n'),
      });
    },
  };
}
