import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Idea } from '@/common/ideaSchema';
import { ICONS } from '@/src/components/icons';
import { DeleteIdeasDialog } from '@/src/components/library/DeleteIdeasDialog';
import { LIBRARY_ICONS } from '@/src/components/library/libraryIcons';
import { MoveToFolderSheet } from '@/src/components/library/MoveToFolderSheet';
import { PrimaryButton } from '@/src/components/PrimaryButton';
import { READABLE_WIDTH, SCREEN_MARGIN } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

type Props = { ideas: readonly Idea[]; onDone: () => void };

/** The bottom bar that moves or deletes the selected ideas. */
export function SelectionActions({ ideas, onDone }: Props): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + 10;
  const [overlay, setOverlay] = useState<'move' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  return (
    <>
      <View style={[styles.bar, { paddingBottom }]}>
        <PrimaryButton
          accessibilityLabel="Move selected ideas"
          label="Move"
          icon={LIBRARY_ICONS.folder}
          variant="secondary"
          disabled={ideas.length === 0}
          onPress={() => setOverlay('move')}
          style={styles.button}
        />
        <PrimaryButton
          accessibilityLabel="Delete selected ideas"
          label="Delete"
          icon={ICONS.delete}
          variant="destructive"
          disabled={ideas.length === 0}
          onPress={() => setOverlay('delete')}
          style={styles.button}
        />
      </View>
      {overlay === 'move' && (
        <MoveToFolderSheet ideas={ideas} onMoved={onDone} onClose={closeOverlay} />
      )}
      {overlay === 'delete' && (
        <DeleteIdeasDialog ideas={ideas} onDeleted={onDone} onClose={closeOverlay} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  button: { flex: 1, maxWidth: READABLE_WIDTH / 2 },
}));
