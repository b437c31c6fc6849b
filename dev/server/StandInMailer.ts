import type { CodeMail, Mailer } from '../../server/mail/Mailer';

/** Sends nothing, and keeps each address's latest code. */
export class StandInMailer implements Mailer {
  private readonly codes = new Map<string, string>();

  constructor(private readonly printLine?: (line: string) => void) {}

  async sendCode({ email, code }: CodeMail): Promise<void> {
    this.codes.set(email, code);
    this.printLine?.(`Code for ${email}: ${code}`);
  }

  getCode(email: string): string | null {
    return this.codes.get(email.toLowerCase()) ?? null;
  }
}
