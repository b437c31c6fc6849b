import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Clip } from '@/common/arrangementSchemas';

import { ClipActionButton } from './ClipActionButton';
import { useClipActions } from './useClipActions';

export const TOOLBAR_HEIGHT = 56;

type Props = { clip: Clip };

export function ClipToolbar({ clip }: Props): ReactNode {
  const actions = useClipActions(clip);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {actions.map((action) => (
        <ClipActionButton key={action.title} {...action} variant="toolbar" />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, height: TOOLBAR_HEIGHT, paddingHorizontal: 4 },
});
