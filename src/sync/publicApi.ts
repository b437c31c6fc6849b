import { rhymesResponseSchema, type RhymesQuery } from '@/common/api/rhymes';
import {
  roundCoordinate,
  weatherSchema,
  type Weather,
  type WeatherQuery,
} from '@/common/api/weather';
import type { HttpClient } from '@/src/services/HttpClient';

import { sendApiRequest } from './apiRequest';

/** A writer waits for rhymes in mid-line, and the bundled search can answer instead. */
export const RHYMES_TIMEOUT_MS = 1000;

/** Resolves to null if the server is slow, unreachable or refuses. */
export function fetchRhymes(httpClient: HttpClient, params: RhymesQuery): Promise<string[] | null> {
  const request = { method: 'GET', url: '/rhymes', params, timeoutMs: RHYMES_TIMEOUT_MS } as const;
  return sendApiRequest({ httpClient }, request)
    .then((response) => rhymesResponseSchema.parse(response.data).words)
    .catch(() => null);
}

export async function fetchWeather(
  httpClient: HttpClient,
  { lat, lon, at }: WeatherQuery,
): Promise<Weather> {
  const params = { lat: roundCoordinate(lat), lon: roundCoordinate(lon), at };
  const response = await sendApiRequest({ httpClient }, { method: 'GET', url: '/weather', params });
  return weatherSchema.parse(response.data);
}
