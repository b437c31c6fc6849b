import type { IconSource } from '@/src/components/Icon';
import { ICONS } from '@/src/components/icons';
import { formatNameList } from '@/src/domain/text/nameList';
import { formatCount } from '@/src/domain/text/quantities';
import type { RestoreOutcome, RestoreSummary } from '@/src/state/transferStore';
import type { ColorName } from '@/src/theme/colors';

type SummaryLine = { icon: IconSource; color: ColorName; text: string; detail?: string };

/** A count goes before each `text`. */
const LINES: Record<RestoreOutcome | 'folders' | 'remaining', SummaryLine> = {
  added: {
    icon: ICONS.success,
    color: 'success',
    text: 'restored',
  },
  copied: {
    icon: ICONS.duplicate,
    color: 'accent',
    text: 'added as a copy',
  },
  folders: { icon: { ios: 'folder', android: 'folder' }, color: 'accent', text: 'restored' },
  addedAsDeleted: { icon: ICONS.delete, color: 'secondaryText', text: 'in Recently Deleted' },
  skipped: { icon: ICONS.check, color: 'secondaryText', text: 'already here' },
  damaged: { icon: ICONS.error, color: 'destructive', text: 'damaged' },
  newerFormat: { icon: ICONS.warning, color: 'warning', text: 'waiting for an app update' },
  remaining: { icon: ICONS.warning, color: 'warning', text: 'not restored yet' },
};

function createLines(
  line: SummaryLine,
  count: number,
  noun: string,
  detail?: string,
): SummaryLine[] {
  return count > 0 ? [{ ...line, text: `${formatCount(count, noun)} ${line.text}`, detail }] : [];
}

function listNames({ results }: RestoreSummary, outcome: RestoreOutcome): string[] {
  return results.filter((result) => result.outcome === outcome).map(({ name }) => name);
}

export function listSummaryLines(summary: RestoreSummary): SummaryLine[] {
  function describeOutcome(outcome: RestoreOutcome): SummaryLine[] {
    const names = listNames(summary, outcome);
    const detail = outcome === 'skipped' ? undefined : formatNameList(names);
    return createLines(LINES[outcome], names.length, 'idea', detail);
  }

  return [
    ...(['added', 'copied', 'addedAsDeleted'] as const).flatMap(describeOutcome),
    ...createLines(LINES.folders, summary.addedFolderCount, 'folder'),
    ...(['skipped', 'damaged', 'newerFormat'] as const).flatMap(describeOutcome),
    ...createLines(LINES.remaining, summary.ideaCount - summary.results.length, 'idea'),
  ];
}

export function getSummaryTitle({
  results,
  addedFolderCount,
  stopMessage,
}: RestoreSummary): string {
  const outcomes = results.map((result) => result.outcome);
  if (stopMessage !== null) return 'Restore stopped';
  if (outcomes.includes('damaged') || outcomes.includes('newerFormat')) return 'Restore incomplete';
  const hasAdditions = addedFolderCount > 0 || outcomes.some((outcome) => outcome !== 'skipped');
  return hasAdditions ? 'Backup restored' : 'Nothing new to restore';
}
