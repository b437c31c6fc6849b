import { z } from 'zod';

/** The body of every 4xx and 5xx response. `message` can be shown to the user. */
export const errorResponseSchema = z.object({ message: z.string() });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
