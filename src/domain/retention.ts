import { millisecondsInDay } from 'date-fns/constants';

import { clampValue } from './units';

/** How long an idea stays in Recently Deleted. */
export const RETENTION_DAYS = 30;

/** Rounds up, so 0 means that the idea has expired. */
export function countRemainingDays(deletedAt: string, now: Date = new Date()): number {
  const elapsedDays = (now.getTime() - Date.parse(deletedAt)) / millisecondsInDay;
  return clampValue(Math.ceil(RETENTION_DAYS - elapsedDays), 0, RETENTION_DAYS);
}
