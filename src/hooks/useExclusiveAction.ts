import { useNavigation } from 'expo-router';
import { useCallback, useRef } from 'react';

import { reportError } from '@/src/actions/notices';

import { useRuntime } from './useRuntime';

type Action = () => Promise<void> | void;

/**
 * Returns a function that runs an action, unless an earlier one is still running or the screen has
 * lost the focus. So a double tap, or two buttons at once, starts one flow.
 */
export function useExclusiveAction(): (action: Action) => Promise<void> {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const isRunning = useRef(false);

  return useCallback(
    async (action) => {
      if (isRunning.current || !navigation.isFocused()) return;
      isRunning.current = true;
      try {
        await action();
      } catch (error) {
        reportError(runtime, "That didn't work. Try again.", error);
      } finally {
        isRunning.current = false;
      }
    },
    [navigation, runtime],
  );
}
