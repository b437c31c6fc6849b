import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { selectFolder } from '@/src/actions/library/folders';
import { Pill } from '@/src/components/Pill';
import { summarizeFolders } from '@/src/domain/library/folders';
import { listUsedTags, suggestTags } from '@/src/domain/library/tags';
import { formatCount } from '@/src/domain/text/quantities';
import { useRuntime } from '@/src/hooks/useRuntime';
import { listActiveIdeas, type LibraryState } from '@/src/state/libraryStore';
import { SCREEN_MARGIN } from '@/src/theme/metrics';

import type { QueryProps } from './SearchField';

const TRAILING_TAG = /(?<![^\s,])#([^\s,#]*)$/;

type Props = QueryProps & { library: LibraryState };

/** The folders, or the tags that complete the `#tag` being typed. */
export function FilterPills({ library, query, onChangeQuery }: Props): ReactNode {
  const runtime = useRuntime();
  const ideas = listActiveIdeas(library);
  const tagMatch = TRAILING_TAG.exec(query);
  const tags = tagMatch ? suggestTags(listUsedTags(ideas), tagMatch[1]!) : [];
  if (tags.length === 0 && library.folders.length === 0) return null;

  const tagPills = tags.map((tag) => (
    <Pill
      key={tag}
      label={`#${tag}`}
      onPress={() => onChangeQuery(`${query.slice(0, tagMatch?.index)}#${tag} `)}
    />
  ));
  const folderPills = [
    { id: null, name: 'All', ideaCount: ideas.length },
    ...summarizeFolders(library.folders, ideas),
  ].map(({ id, name, ideaCount }) => (
    <Pill
      key={id ?? 'all'}
      accessibilityRole="radio"
      accessibilityLabel={`${name}, ${formatCount(ideaCount, 'idea')}`}
      aria-checked={id === library.selectedFolderId}
      label={`${name} ${ideaCount}`}
      isSelected={id === library.selectedFolderId}
      onPress={() => selectFolder(runtime, id)}
    />
  ));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.pills}
    >
      {tagPills.length > 0 ? tagPills : folderPills}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The pills scroll to the screen's edges, and their touch targets are taller than they look.
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -4 },
  pills: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
