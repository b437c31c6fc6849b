import escapeHtml from 'escape-html';

import { DELETION_CONFIRMATION } from '../../common/api/account';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../../common/api/auth';
import { STYLE } from './style';

export type FormValues = { email: string; code: string; confirmation: string };
type FormState = {
  values: FormValues;
  error?: { field: keyof FormValues; message: string };
};

const CONSEQUENCES = `
  <dl>
    <dt style="--marker: var(--destructive)">Deleted for good</dt>
    <dd>Your account, your cloud backup, and every synced idea, recording and cover.</dd>
    <dt style="--marker: var(--success)">Stays on your phone</dt>
    <dd>Your ideas in the app, and your Pro purchase.</dd>
    <dt style="--marker: var(--accent)">Cancel Cloud Sync separately</dt>
    <dd>The subscription renews until you cancel it in the App Store or Google Play.</dd>
  </dl>`;

/** URLs are relative, so the page also works below a proxy's path prefix. */
function renderPage(title: string, introductionHtml: string, contentHtml: string): string {
  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${title} · Sixteens</title>
        <link rel="icon" href="icon.png">
        <style>${STYLE}</style>
      </head>
      <body>
        <header><img src="icon.png" alt="" width="36" height="36">Sixteens</header>
        <main>
          <div><h1>${title}</h1><p>${introductionHtml}</p></div>
          ${contentHtml}
        </main>
      </body>
    </html>`;
}

function renderField(
  form: FormState,
  name: keyof FormValues,
  label: string,
  attributes: string,
): string {
  const message = form.error?.field === name ? form.error.message : null;
  const errorAttributes = `aria-invalid="true" aria-describedby="error" autofocus`;
  return `
    <div>
      <label for="${name}">${label}</label>
      <input id="${name}" name="${name}" value="${escapeHtml(form.values[name])}" required
        spellcheck="false" ${attributes} ${message ? errorAttributes : ''}>
      ${message ? `<p id="error" role="alert">${escapeHtml(message)}</p>` : ''}
    </div>`;
}

export function renderEmailPage(form: FormState): string {
  return renderPage(
    'Delete your account',
    "You don't need the app for this. We'll e-mail you a code to make sure it's you.",
    `${CONSEQUENCES}
    <form method="post">
      ${renderField(form, 'email', 'E-mail address', 'type="email" autocomplete="email"')}
      <button>Send code</button>
    </form>`,
  );
}

export function renderConfirmationPage(form: FormState): string {
  const email = escapeHtml(form.values.email);
  const codeAttributes = 'inputmode="numeric" autocomplete="one-time-code"';
  const confirmationLabel = `Type ${DELETION_CONFIRMATION} to confirm`;
  const confirmationAttributes = 'autocapitalize="characters" autocomplete="off"';
  return renderPage(
    'Check your e-mail',
    `We sent a code to <strong>${email}</strong>. It works for ${CODE_LIFETIME_MINUTES} minutes.
    Deleting your account can't be undone.`,
    `<form method="post">
      <input type="hidden" name="step" value="confirm">
      <input type="hidden" name="email" value="${email}">
      ${renderField(form, 'code', `${CODE_LENGTH}-digit code`, codeAttributes)}
      ${renderField(form, 'confirmation', confirmationLabel, confirmationAttributes)}
      <button class="destructive">Delete my account</button>
    </form>
    <a href="?">Ask for a new code</a>`,
  );
}

export function renderDeletedPage(email: string): string {
  return renderPage(
    'Account deleted',
    `We've removed <strong>${escapeHtml(email)}</strong> and signed it out on every device.`,
    CONSEQUENCES,
  );
}

export function renderNoAccountPage(email: string): string {
  return renderPage(
    'No account to delete',
    `There's no Sixteens account for <strong>${escapeHtml(email)}</strong>.
    You may have signed up with another address.`,
    '<form><button>Try another address</button></form>',
  );
}
