import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Idea } from '@/common/ideaSchema';
import { ScreenHeader } from '@/src/components/ScreenHeader';
import { TextButton } from '@/src/components/TextButton';

import type { Selection } from './useSelection';

type Props = { listedIdeas: readonly Idea[]; selectedCount: number; selection: Selection };

export function SelectionToolbar({ listedIdeas, selectedCount, selection }: Props): ReactNode {
  const hasAll = selectedCount > 0 && selectedCount === listedIdeas.length;
  return (
    <ScreenHeader
      title={selectedCount === 0 ? 'Select Ideas' : `${selectedCount} Selected`}
      leading={
        <TextButton
          label={hasAll ? 'Clear' : 'Select all'}
          onPress={() => selection.setSelection(hasAll ? [] : listedIdeas.map((idea) => idea.id))}
          style={styles.button}
        />
      }
      trailing={<TextButton label="Done" onPress={selection.endSelection} style={styles.button} />}
    />
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 6 } });
