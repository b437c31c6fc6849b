import { Router } from 'express';

import { roundCoordinate, weatherQuerySchema } from '../../common/api/weather';
import type { Context } from '../Context';
import { HttpError } from '../http/HttpError';
import { parseInput } from '../http/parseInput';
import { getClientKey } from '../http/rateLimiters';

const HOUR_MS = 3_600_000;
/** The app retries within 24 hours. The rest allows for a phone's wrong clock. */
const MAX_OFFSET_HOURS = 48;

function parseHour(at: string, now: Date): Date {
  const timeMs = Date.parse(at);
  if (Math.abs(timeMs - now.getTime()) > MAX_OFFSET_HOURS * HOUR_MS) {
    throw new HttpError(400, `at (${at}) must be within ${MAX_OFFSET_HOURS} hours of the present.`);
  }
  return new Date(timeMs - (timeMs % HOUR_MS));
}

export function createWeatherRouter({ weatherProvider, rateLimiters, getNow }: Context): Router {
  return Router().get('/', async (request, response) => {
    const { lat, lon, at } = parseInput(weatherQuerySchema, request.query);
    const hour = at === undefined ? null : parseHour(at, getNow());
    if (!weatherProvider) throw new HttpError(503, "Weather isn't set up on this server.");
    await rateLimiters.weather.countRequest(getClientKey(request));

    const weather = await weatherProvider
      .fetchWeather({ lat: roundCoordinate(lat), lon: roundCoordinate(lon), hour })
      .catch((cause: unknown) => {
        throw new HttpError(502, "Weather isn't available right now.", { cause });
      });
    response.json(weather);
  });
}
