import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Clip } from '@/common/arrangementSchemas';
import { Sheet } from '@/src/components/Sheet';
import { getClipEndSec } from '@/src/domain/arrangement/clips';
import { formatShortTimecode } from '@/src/domain/text/formatting';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';

import { getClipTitle } from '../clips/clipTitle';
import { ClipActionButton } from './ClipActionButton';
import { useClipActions, type ClipAction } from './useClipActions';

type Props = { clip: Clip; onClose: () => void };

/** A grid rather than a list, so that all actions fit within reach of the thumb. */
export function ClipMenu({ clip, onClose }: Props): ReactNode {
  const title = useOpenIdea((idea) => getClipTitle(idea, clip));
  const actions = useClipActions(clip);
  const subtitle = `${formatShortTimecode(clip.startSec)} to ${formatShortTimecode(getClipEndSec(clip))}`;

  function selectAction(action: ClipAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <View testID="clip-menu" style={styles.grid}>
        {actions.map((action) => (
          <ClipActionButton
            key={action.title}
            {...action}
            variant="tile"
            onPress={() => selectAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4 },
});
