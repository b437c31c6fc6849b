import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { selectFolder } from '@/src/actions/library/folders';
import { EmptyState } from '@/src/components/EmptyState';
import { LanesIllustration } from '@/src/components/LanesIllustration';
import { LIBRARY_ICONS } from '@/src/components/library/libraryIcons';
import { useRuntime } from '@/src/hooks/useRuntime';

/** Of the window. It puts the text near the middle of the space that the list would fill. */
const HEIGHT_FRACTIONS = { library: 0.54, filtered: 0.4 };

type Props = { query: string; isInFolder: boolean };

/** Says why the feed lists nothing. */
export function FeedPlaceholder({ query, isInFolder }: Props): ReactNode {
  const runtime = useRuntime();
  const isSearching = query.trim() !== '';
  const heightFraction = HEIGHT_FRACTIONS[isSearching || isInFolder ? 'filtered' : 'library'];
  const minHeight = useWindowDimensions().height * heightFraction;
  const showAllIdeas = (): void => selectFolder(runtime, null);

  function describeState(): ComponentProps<typeof EmptyState> {
    if (isSearching) {
      return {
        icon: LIBRARY_ICONS.search,
        title: 'No results',
        message: 'Try fewer words, a #tag, a place or a line from the lyrics.',
        action: isInFolder ? { label: 'Search all ideas', onPress: showAllIdeas } : undefined,
      };
    }
    if (isInFolder) {
      return {
        icon: LIBRARY_ICONS.folder,
        title: 'This folder is empty',
        message: 'Tap + to record into it, or move ideas here from their menu.',
      };
    }
    return {
      illustration: <LanesIllustration width={228} />,
      title: 'No ideas yet — tap + to record',
      message: 'Load a beat or go a cappella. Every take is saved on this phone.',
    };
  }

  return (
    <View style={{ minHeight }}>
      <EmptyState {...describeState()} />
    </View>
  );
}
