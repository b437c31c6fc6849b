import type { Logger } from 'pino';
import type { RateLimiterAbstract } from 'rate-limiter-flexible';

import type { Mailer } from './mail/Mailer';
import type { MediaStore } from './media/MediaStore';
import type { Repositories } from './Repositories';
import type { PurchaseVerifiers } from './subscriptions/PurchaseVerifiers';
import type { WeatherProvider } from './weather/WeatherProvider';

export type RateLimit = { name: string; requestCount: number; windowSec: number };

export interface Database extends Repositories {
  /**
   * Runs `work` in a transaction that holds `lockName` across all replicas. `work` uses only the
   * repositories that it receives: waiting for a second connection could exhaust the pool.
   */
  runWithLock<Result>(
    lockName: string,
    work: (repositories: Repositories) => Promise<Result>,
  ): Promise<Result>;
  createRateLimiter(limit: RateLimit): RateLimiterAbstract;
  checkConnection(): Promise<void>;
}

export type Settings = {
  quotaBytes: number;
  /** Number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  trustedProxyCount: number;
  hourlyCodesPerEmail: number;
  hourlyCodesPerClient: number;
};

export const DEFAULT_SETTINGS: Settings = {
  quotaBytes: 20e9,
  trustedProxyCount: 0,
  hourlyCodesPerEmail: 5,
  // Mobile carriers put many phones behind one address.
  hourlyCodesPerClient: 60,
};

export type Dependencies = {
  settings: Settings;
  database: Database;
  mediaStore: MediaStore;
  mailer: Mailer;
  /** Null turns `GET /weather` off. */
  weatherProvider: WeatherProvider | null;
  purchaseVerifiers: PurchaseVerifiers;
  logger: Logger;
  getNow(): Date;
};
