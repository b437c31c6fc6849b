import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '@/src/hooks/useRuntime';

/** Keeps the audio queue short while the screen is in view, so that its edits are heard at once. */
export function useInteractiveTransport(): void {
  const { transport } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      transport.setInteractive(true);
      const subscription = AppState.addEventListener('change', (appState) =>
        transport.setInteractive(appState === 'active'),
      );
      return () => {
        subscription.remove();
        transport.setInteractive(false);
      };
    }, [transport]),
  );
}
