import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cancelAnimation } from 'react-native-reanimated';

import { PlayheadContext } from './usePlayhead';
import { useTransportPlayhead } from './useTransportPlayhead';

type Props = { children: ReactNode };

export function PlayheadProvider({ children }: Props): ReactNode {
  const playhead = useTransportPlayhead();

  /** Any touch ends a scrub's momentum, so that a button acts on the position that is shown. */
  function stopMomentum(): void {
    cancelAnimation(playhead.positionSec);
  }

  return (
    <PlayheadContext value={playhead}>
      <View onTouchStart={stopMomentum} style={styles.container}>
        {children}
      </View>
    </PlayheadContext>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
