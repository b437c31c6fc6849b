import { millisecondsInDay } from 'date-fns/constants';

import type { Entitlement } from '@/common/accountSchemas';
import type { ExportJob } from '@/common/exportJobSchema';

import { clampValue } from './units';

export const PRO_TRIAL_DAYS = 7;
export const FREE_IDEA_LIMIT = 3;

export type Tier = 'owned' | 'legacy' | 'trial' | 'free';
export type ProFeature = 'unlimitedIdeas' | 'wav' | 'stems' | 'pack' | 'mastering' | 'watermark';
export type ExportChoice = Pick<ExportJob, 'kind' | 'mastered'>;

export function createEntitlement(installAtMs: number): Entitlement {
  return {
    installAt: new Date(installAtMs).toISOString(),
    proTrialEnds: new Date(installAtMs + PRO_TRIAL_DAYS * millisecondsInDay).toISOString(),
    proOwned: false,
    legacyPaid: false,
    syncActive: false,
    syncTrialEnds: null,
  };
}

export function getTier(entitlement: Entitlement, nowMs: number): Tier {
  if (entitlement.proOwned) return 'owned';
  if (entitlement.legacyPaid) return 'legacy';
  return nowMs < Date.parse(entitlement.proTrialEnds) ? 'trial' : 'free';
}

export function hasPaidForPro({ proOwned, legacyPaid }: Entitlement): boolean {
  return proOwned || legacyPaid;
}

export function isProActive(entitlement: Entitlement, nowMs: number): boolean {
  return getTier(entitlement, nowMs) !== 'free';
}

/** A partial day counts as a day, so the result is 0 only after the trial has ended. */
export function countTrialDaysLeft({ proTrialEnds }: Entitlement, nowMs: number): number {
  const dayCount = Math.ceil((Date.parse(proTrialEnds) - nowMs) / millisecondsInDay);
  return clampValue(dayCount, 0, PRO_TRIAL_DAYS);
}

/** Returns how many ideas can be added to `ideaCount` saved ones: Infinity with Pro. */
export function countRemainingIdeas(
  entitlement: Entitlement,
  ideaCount: number,
  nowMs: number,
): number {
  return isProActive(entitlement, nowMs) ? Infinity : Math.max(FREE_IDEA_LIMIT - ideaCount, 0);
}

/** Returns the Pro feature that an export requires, or null if the export is free. */
export function findRequiredFeature({ kind, mastered }: ExportChoice): ProFeature | null {
  if (kind === 'wav' || kind === 'stems' || kind === 'pack') return kind;
  return mastered ? 'mastering' : null;
}

export function hasWatermark(kind: ExportJob['kind'], isPro: boolean): boolean {
  return !isPro && (kind === 'videoPortrait' || kind === 'videoSquare');
}
