import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { pausePlayback } from '@/src/actions/audio/playback';

import { useRuntime } from './useRuntime';

/** Pauses playback when the user leaves the screen that has its pause button. */
export function usePauseOnBlur(): void {
  const runtime = useRuntime();
  useFocusEffect(useCallback(() => () => pausePlayback(runtime), [runtime]));
}
