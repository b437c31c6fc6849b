/** `purpose` selects the wording, so that the recipient knows what the code was requested for. */
export type CodeMail = { email: string; code: string; purpose: 'signIn' | 'deleteAccount' };

export interface Mailer {
  sendCode(mail: CodeMail): Promise<void>;
}
