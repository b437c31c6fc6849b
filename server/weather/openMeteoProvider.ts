import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import type { Weather } from '../../common/api/weather';
import type { WeatherProvider, WeatherRequest } from './WeatherProvider';

const TIMEOUT_MS = 4000;
/** Open-Meteo updates its current conditions at this interval. */
const CACHE_TTL_MS = 15 * 60_000;
const MAX_CACHE_ENTRY_COUNT = 10_000;
const VARIABLES = 'temperature_2m,weather_code';

/** The first WMO weather code of each range. */
const CONDITIONS: [firstCode: number, condition: Weather['condition']][] = [
  [0, 'clear'],
  [2, 'partly cloudy'],
  [3, 'cloudy'],
  [40, 'fog'],
  [50, 'drizzle'],
  [60, 'rain'],
  [70, 'snow'],
  [80, 'rain'],
  [85, 'snow'],
  [91, 'thunderstorm'],
];

const weatherCodeSchema = z.int().min(0).max(99);

const currentResponseSchema = z
  .object({ current: z.object({ temperature_2m: z.number(), weather_code: weatherCodeSchema }) })
  .transform(({ current }) => createWeather(current.temperature_2m, current.weather_code));

const hourlyResponseSchema = z
  .object({
    hourly: z.object({
      temperature_2m: z.tuple([z.number()]),
      weather_code: z.tuple([weatherCodeSchema]),
    }),
  })
  .transform(({ hourly }) => createWeather(hourly.temperature_2m[0], hourly.weather_code[0]));

function createWeather(tempC: number, weatherCode: number): Weather {
  const [, condition] = CONDITIONS.findLast(([firstCode]) => firstCode <= weatherCode)!;
  return { tempC, condition };
}

function createForecastUrl(providerUrl: string, { lat, lon, hour }: WeatherRequest): string {
  const url = new URL(providerUrl);
  if (url.pathname === '/') url.pathname = '/v1/forecast';
  url.searchParams.set('latitude', String(lat));
  url.searchParams.set('longitude', String(lon));
  if (hour === null) {
    url.searchParams.set('current', VARIABLES);
  } else {
    const isoHour = hour.toISOString().slice(0, 'yyyy-MM-ddTHH:mm'.length);
    url.searchParams.set('hourly', VARIABLES);
    url.searchParams.set('start_hour', isoHour);
    url.searchParams.set('end_hour', isoHour);
  }
  return url.href;
}

/** `providerUrl` is an origin, or the forecast endpoint with parameters such as `apikey`. */
export function createOpenMeteoProvider(
  providerUrl: string,
  timeoutMs = TIMEOUT_MS,
): WeatherProvider {
  // The cache also merges concurrent requests for one URL, and keeps no failure.
  const cache = new LRUCache<string, Weather, z.ZodType<Weather>>({
    max: MAX_CACHE_ENTRY_COUNT,
    ttl: CACHE_TTL_MS,
    async fetchMethod(url, _staleValue, { context: responseSchema }) {
      const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
      if (!response.ok) throw new Error(`the weather provider returned status ${response.status}`);
      // A SyntaxError would quote the body, and with it the coordinates, in the log.
      return responseSchema.parse(await response.json().catch(() => undefined));
    },
  });
  return {
    fetchWeather(request) {
      const context = request.hour === null ? currentResponseSchema : hourlyResponseSchema;
      return cache.forceFetch(createForecastUrl(providerUrl, request), { context });
    },
  };
}
