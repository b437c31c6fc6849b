import { z } from 'zod';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const EMAIL_MESSAGE = 'Enter a valid e-mail address.';
const CODE_MESSAGE = `Enter the ${CODE_LENGTH}-digit code from the e-mail.`;

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const codeSchema = z
  .string(CODE_MESSAGE)
  .trim()
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_MESSAGE);

/** Body of `POST /auth/request-code`. */
export const codeRequestSchema = z.object({ email: emailSchema });

/** Body of `POST /auth/verify`. */
export const verifyRequestSchema = z.object({ email: emailSchema, code: codeSchema });
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const verifyResponseSchema = z.object({ token: z.string().min(1), userId: z.uuid() });
export type VerifyResponse = z.infer<typeof verifyResponseSchema>;
