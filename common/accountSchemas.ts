import { z } from 'zod';

import { dateTimeSchema } from './fieldSchemas';

export const accountSchema = z.object({
  userId: z.string().min(1),
  email: z.email(),
  createdAt: dateTimeSchema,
});

export const entitlementSchema = z.object({
  installAt: dateTimeSchema,
  proTrialEnds: dateTimeSchema,
  proOwned: z.boolean(),
  legacyPaid: z.boolean(),
  syncActive: z.boolean(),
  syncTrialEnds: dateTimeSchema.nullable().default(null),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
