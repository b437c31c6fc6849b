import { millisecondsInDay } from 'date-fns/constants';

import { clampValue } from '@/src/domain/units';

/** How long an idea stays in Recently Deleted. */
export const RETENTION_DAYS = 30;

/**
 * Rounds up, so 0 means that the idea has expired. The days count from `restoreBlockedAt` if that
 * is later, so that there is time to restore an idea once the free limit allows it.
 */
export function countRemainingDays(deletedAt: string, restoreBlockedAt: string | null): number {
  const startMs = Math.max(Date.parse(deletedAt), Date.parse(restoreBlockedAt ?? deletedAt));
  const elapsedDays = (Date.now() - startMs) / millisecondsInDay;
  return clampValue(Math.ceil(RETENTION_DAYS - elapsedDays), 0, RETENTION_DAYS);
}
