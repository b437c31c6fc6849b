import { z } from 'zod';

import { dateTimeSchema } from '../fieldSchemas';

/** `z.coerce.number()` alone would read an empty parameter as 0. */
const numericParameterSchema = z.string().trim().min(1).transform(Number);

/** Query of `GET /weather`. With `at`, the answer is for that hour instead of the present. */
export const weatherQuerySchema = z.object({
  lat: numericParameterSchema.pipe(z.number().min(-90).max(90)),
  lon: numericParameterSchema.pipe(z.number().min(-180).max(180)),
  at: dateTimeSchema.optional(),
});
export type WeatherQuery = z.infer<typeof weatherQuerySchema>;

/** Rounds to two decimals, about 1 km. No finer position is sent for weather. */
export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

export const weatherSchema = z.object({
  tempC: z.number(),
  condition: z.enum([
    'clear',
    'partly cloudy',
    'cloudy',
    'fog',
    'drizzle',
    'rain',
    'snow',
    'thunderstorm',
  ]),
});
export type Weather = z.infer<typeof weatherSchema>;
