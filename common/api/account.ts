import { z } from 'zod';

import { accountSchema } from '../accountSchemas';
import { syncStatusSchema } from './subscription';

/** What the user types to confirm account deletion, in the app and on the web page. */
export const DELETION_CONFIRMATION = 'DELETE';

/** Response of `GET /account`. */
export const accountResponseSchema = z.object({
  ...accountSchema.shape,
  ...syncStatusSchema.shape,
  usedBytes: z.int().nonnegative(),
  quotaBytes: z.int().positive(),
});
export type AccountResponse = z.infer<typeof accountResponseSchema>;
