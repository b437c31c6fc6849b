import type { Idea } from '@/common/ideaSchema';
import type { ButtonProps } from '@/src/components/AppPressable';
import { ICONS } from '@/src/components/icons';
import { getIdeaDurationSec } from '@/src/domain/idea';
import { formatBpm, formatRelativeDate, formatShortTimecode } from '@/src/domain/text/formatting';

import type { Badge } from './BadgeLabel';
import type { IdeaStatus } from './feedEntries';

/** The props of an idea's grid card and of its list row. */
export type IdeaItemProps = {
  idea: Idea;
  status: IdeaStatus | null;
  /** Whether the feed's playhead is in this idea, playing or paused. */
  hasPlayhead: boolean;
  /** Null unless the user is selecting ideas. */
  isSelected: boolean | null;
  onPress: (ideaId: string) => void;
  onOpenMenu: (ideaId: string) => void;
};

export const STATUS_BADGES: Record<IdeaStatus, Badge> = {
  missingAudio: { icon: ICONS.warning, label: 'Audio missing', color: 'warning' },
  recovered: { icon: ICONS.check, label: 'Recovered', color: 'accent' },
};

export function listIdeaFacts(idea: Idea): string[] {
  return [
    formatBpm(idea.bpm),
    formatRelativeDate(new Date(idea.createdAt)),
    formatShortTimecode(getIdeaDurationSec(idea)),
  ];
}

/** The item is a button that opens the idea, or a checkbox while the user is selecting. */
export function getItemPressableProps(
  { idea, status, isSelected, onPress, onOpenMenu }: IdeaItemProps,
  syncBadge: Badge | null,
): ButtonProps & { accessibilityLabel: string } {
  const labels = [
    idea.name,
    status && STATUS_BADGES[status].label,
    ...listIdeaFacts(idea),
    syncBadge?.label,
    ...idea.tags.map((tag) => `#${tag}`),
  ];
  return {
    accessibilityLabel: labels.filter(Boolean).join(', '),
    onPress: () => onPress(idea.id),
    ...(isSelected === null
      ? { onLongPress: () => onOpenMenu(idea.id) }
      : { accessibilityRole: 'checkbox', 'aria-checked': isSelected }),
  };
}
