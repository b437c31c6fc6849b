import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';

import { CODE_LENGTH, CODE_LIFETIME_MINUTES, type VerifyRequest } from '../../common/api/auth';
import type { Context } from '../Context';
import { HttpError } from '../http/HttpError';
import type { CodeMail } from '../mail/Mailer';

const MAX_GUESS_COUNT = 5;

/** A fast hash of six digits could be reversed at once. At this cost it takes hours of CPU time. */
const SCRYPT_COST = 2 ** 12;

/** Returns `salt:digest`. */
function hashCode(code: string, salt: string): Promise<string> {
  return new Promise((resolve, reject) => {
    scrypt(code, salt, 32, { cost: SCRYPT_COST }, (error, digest) =>
      error ? reject(error) : resolve(`${salt}:${digest.toString('hex')}`),
    );
  });
}

async function matchesHash(code: string, codeHash: string): Promise<boolean> {
  const actualHash = await hashCode(code, codeHash.split(':')[0]!);
  return timingSafeEqual(Buffer.from(actualHash), Buffer.from(codeHash));
}

/** Never reads the users, so neither its result nor its duration shows who has an account. */
export async function sendCode(
  { database, mailer, rateLimiters, getNow }: Context,
  { email, purpose }: Omit<CodeMail, 'code'>,
  clientKey: string,
): Promise<void> {
  await rateLimiters.hourlyCodesPerClient.countRequest(clientKey);
  await rateLimiters.hourlyCodesPerEmail.countRequest(email);
  await rateLimiters.dailyCodesPerEmail.countRequest(email);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await mailer.sendCode({ email, code, purpose }).catch(async (cause: unknown) => {
    // No code is stored, so an SMTP outage neither locks the address out nor allows more guesses.
    await rateLimiters.hourlyCodesPerEmail.decrementCount(email);
    await rateLimiters.dailyCodesPerEmail.decrementCount(email);
    throw new HttpError(503, "We couldn't send the code. Check the address and try again.", {
      cause,
    });
  });
  await database.codes.save({
    email,
    codeHash: await hashCode(code, randomBytes(16).toString('hex')),
    guessCount: 0,
    expiresAt: addMinutes(getNow(), CODE_LIFETIME_MINUTES),
  });
}

/** Invalidates the address's code if `code` matches it, and throws a 400 otherwise. */
export async function consumeCode(
  { database, getNow }: Context,
  { email, code }: VerifyRequest,
): Promise<void> {
  const expiredError = new HttpError(400, 'That code has expired. Ask for a new one.');

  // The guess is counted before the comparison, so concurrent requests get no extra guesses.
  const record = await database.codes.countGuess(email);
  if (!record || record.expiresAt <= getNow()) throw expiredError;
  if (record.guessCount > MAX_GUESS_COUNT) {
    throw new HttpError(400, 'Too many wrong codes. Ask for a new one.');
  }
  if (!(await matchesHash(code, record.codeHash))) {
    throw new HttpError(400, "That code isn't right. Check the latest e-mail and try again.");
  }
  if (!(await database.codes.deleteByHash(email, record.codeHash))) throw expiredError;
}
