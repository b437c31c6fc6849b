import { Mutex } from 'async-mutex';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import type { Database } from '../../../server/Dependencies';
import { createMemoryRepositories } from './memoryRepositories';

/** One mutex stands for every lock. There is no rollback: the server checks before it writes. */
export function createMemoryDatabase(): Database {
  const repositories = createMemoryRepositories();
  const mutex = new Mutex();
  return {
    ...repositories,
    runWithLock: (_lockName, work) => mutex.runExclusive(() => work(repositories)),
    createRateLimiter: ({ requestCount, windowSec }) =>
      new RateLimiterMemory({ points: requestCount, duration: windowSec }),
    checkConnection: () => Promise.resolve(),
  };
}
