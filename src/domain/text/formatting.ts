import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { TIME_EPSILON_SEC } from '@/common/limits';

function padTwoDigits(value: number): string {
  'worklet';
  return String(value).padStart(2, '0');
}

/** "1:24", or "1:02:03" from one hour. Rounds down, and shows a negative time as zero. */
export function formatShortTimecode(durationSec: number): string {
  'worklet';
  const totalSec = Math.floor(Math.max(0, durationSec) + TIME_EPSILON_SEC);
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padTwoDigits(totalSec % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "00:12.40". Rounds down, and shows a negative time as zero. */
export function formatTimecode(timeSec: number): string {
  'worklet';
  const hundredths = Math.floor((Math.max(0, timeSec) + TIME_EPSILON_SEC) * 100);
  const minutes = padTwoDigits(Math.floor(hundredths / 6000));
  const seconds = padTwoDigits(Math.floor(hundredths / 100) % 60);
  return `${minutes}:${seconds}.${padTwoDigits(hundredths % 100)}`;
}

/** "Today", "Tue" within the last week, "3 Jan" within the last year, otherwise "Dec 2025". */
export function formatRelativeDate(date: Date, now: Date = new Date()): string {
  const ageDays = differenceInCalendarDays(now, date);
  if (ageDays === 0) return 'Today';
  if (ageDays > 0 && ageDays < 7) return format(date, 'EEE');
  return format(date, ageDays < 365 ? 'd MMM' : 'MMM yyyy');
}

/** "92" or "92.5": at most two decimals, without the unit. */
export function formatBpmValue(bpm: number): string {
  return String(Number(bpm.toFixed(2)));
}

export function formatBpm(bpm: number): string {
  return `${formatBpmValue(bpm)} BPM`;
}

/** "+1.5 dB", "0.0 dB", "−6.0 dB", or "−∞ dB" for silence. */
export function formatDecibels(gainDb: number): string {
  'worklet';
  if (gainDb === -Infinity) return '−∞ dB';
  const magnitude = Math.abs(gainDb).toFixed(1);
  if (magnitude === '0.0') return '0.0 dB';
  return `${gainDb > 0 ? '+' : '−'}${magnitude} dB`;
}

/** `fraction` is from 0 to 1. */
export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}
