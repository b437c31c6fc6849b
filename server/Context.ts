import type { Dependencies } from './Dependencies';
import type { RateLimiters } from './http/rateLimiters';

/** What routes work with: the dependencies, and what `createApp` builds from them once. */
export type Context = Dependencies & { rateLimiters: RateLimiters };
