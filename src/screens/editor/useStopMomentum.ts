import { cancelAnimation } from 'react-native-reanimated';

import { usePlayhead } from './usePlayhead';

/**
 * Actions see a scrubbed position only once its momentum has ended. Controls that act at the
 * playhead call the returned function when a touch starts, which is before their press.
 */
export function useStopMomentum(): () => void {
  const { positionSec } = usePlayhead();
  return () => cancelAnimation(positionSec);
}
