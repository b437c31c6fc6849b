import { hash } from 'node:crypto';

import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { Request } from 'express';
import * as ipaddr from 'ipaddr.js';

import type { Database, Dependencies, RateLimit } from '../Dependencies';
import { HttpError } from './HttpError';

const HOUR_SEC = 3600;
const MINUTE_MS = 60_000;

type RateLimiter = {
  /** Throws a 429 when `key` has exceeded the limit. */
  countRequest(key: string): Promise<void>;
  decrementCount(key: string): Promise<void>;
  deleteCount(key: string): Promise<void>;
};

export type RateLimiters = Record<
  'hourlyCodesPerClient' | 'hourlyCodesPerEmail' | 'dailyCodesPerEmail' | 'weather' | 'purchases',
  RateLimiter
>;

function createRateLimiter(database: Database, limit: RateLimit): RateLimiter {
  const counter = database.createRateLimiter(limit);
  return {
    async countRequest(key) {
      const { consumedPoints, msBeforeNext } = await counter.penalty(hash('sha256', key));
      if (consumedPoints <= limit.requestCount) return;
      const delay = formatDistanceStrict(0, Math.max(msBeforeNext, MINUTE_MS), {
        roundingMethod: 'ceil',
      });
      throw new HttpError(429, `Too many attempts. Try again in ${delay}.`, {
        headers: { 'Retry-After': String(Math.ceil(msBeforeNext / 1000)) },
      });
    },
    async decrementCount(key) {
      await counter.reward(hash('sha256', key));
    },
    async deleteCount(key) {
      await counter.delete(hash('sha256', key));
    },
  };
}

export function createRateLimiters({ database, settings }: Dependencies): RateLimiters {
  const createLimiter = (name: string, requestCount: number, windowSec = HOUR_SEC): RateLimiter =>
    createRateLimiter(database, { name, requestCount, windowSec });
  return {
    hourlyCodesPerClient: createLimiter('client', settings.hourlyCodesPerClient),
    hourlyCodesPerEmail: createLimiter('email', settings.hourlyCodesPerEmail),
    // Bounds the guesses that a persistent attacker gets at one account.
    dailyCodesPerEmail: createLimiter('email-day', 4 * settings.hourlyCodesPerEmail, 24 * HOUR_SEC),
    weather: createLimiter('weather', 600),
    purchases: createLimiter('purchases', 60),
  };
}

/** Identifies an IPv4 client by its address, and an IPv6 client by its /64 network. */
export function getClientKey({ ip = '' }: Request): string {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, 8).join('.') : ip;
}
