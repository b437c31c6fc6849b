import path from 'node:path';

import { type Request, type Response, Router, urlencoded } from 'express';
import { z } from 'zod';

import { DELETION_CONFIRMATION } from '../../common/api/account';
import { codeRequestSchema, verifyRequestSchema } from '../../common/api/auth';
import { consumeCode, sendCode } from '../accounts/codes';
import { deleteAccount } from '../accounts/deleteAccount';
import type { Context } from '../Context';
import { prepareErrorResponse } from '../http/handleError';
import { parseInput } from '../http/parseInput';
import { getClientKey } from '../http/rateLimiters';
import {
  type FormValues,
  renderConfirmationPage,
  renderDeletedPage,
  renderEmailPage,
  renderNoAccountPage,
} from './pages';

const ASSETS_DIRECTORY = path.join(__dirname, '../../assets');

const formSchema = z.object({
  step: z.enum(['sendCode', 'confirm']).default('sendCode'),
  email: z.string().default(''),
  code: z.string().default(''),
  confirmation: z.string().trim().default(''),
});

/** Plain forms without scripts or cookies. The e-mailed code is the only credential. */
export function createDeletionPageRouter(context: Context): Router {
  async function submitEmail(
    values: FormValues,
    request: Request,
    response: Response,
  ): Promise<string> {
    try {
      const { email } = parseInput(codeRequestSchema, values);
      await sendCode(context, { email, purpose: 'deleteAccount' }, getClientKey(request));
      return renderConfirmationPage({ values });
    } catch (error) {
      const { message } = prepareErrorResponse(error, response);
      return renderEmailPage({ values, error: { field: 'email', message } });
    }
  }

  async function submitConfirmation(values: FormValues, response: Response): Promise<string> {
    if (values.confirmation !== DELETION_CONFIRMATION) {
      const message = `Type ${DELETION_CONFIRMATION} in capital letters.`;
      response.status(400);
      return renderConfirmationPage({ values, error: { field: 'confirmation', message } });
    }
    try {
      const credentials = parseInput(verifyRequestSchema, values);
      await consumeCode(context, credentials);
      const user = await context.database.users.findByEmail(credentials.email);
      if (!user) return renderNoAccountPage(credentials.email);
      await deleteAccount(context, user);
      return renderDeletedPage(user.email);
    } catch (error) {
      const { message } = prepareErrorResponse(error, response);
      return renderConfirmationPage({ values, error: { field: 'code', message } });
    }
  }

  const router = Router({ strict: true });
  router.get('/icon.png', (_request, response) => {
    response.sendFile('icon.png', { root: ASSETS_DIRECTORY, acceptRanges: false });
  });
  // The page's relative URLs depend on the path having no trailing slash.
  router.get('/delete-account/', (_request, response) => response.redirect('../delete-account'));
  router.get('/delete-account', (_request, response) => {
    response.send(renderEmailPage({ values: formSchema.parse({}) }));
  });
  router.post('/delete-account', urlencoded({ limit: '4kb' }), async (request, response) => {
    const { step, ...values } = parseInput(formSchema, request.body ?? {});
    response.send(
      step === 'sendCode'
        ? await submitEmail(values, request, response)
        : await submitConfirmation(values, response),
    );
  });
  return router;
}
