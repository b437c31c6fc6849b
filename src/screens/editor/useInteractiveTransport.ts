import { useIsFocused, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '@/src/hooks/useRuntime';

/**
 * Keeps the audio queue short while the Timeline or the Mixer is in view, so that their edits are
 * heard at once. Lyrics keeps the long queue, so that typing cannot cause a dropout.
 */
export function useInteractiveTransport(): void {
  const { transport } = useRuntime();
  const isLyricsTab = usePathname().endsWith('/lyrics');
  const isInteractive = useIsFocused() && !isLyricsTab;

  useEffect(() => {
    if (!isInteractive) return;
    transport.setInteractive(true);
    const subscription = AppState.addEventListener('change', (appState) =>
      transport.setInteractive(appState === 'active'),
    );
    return () => {
      subscription.remove();
      transport.setInteractive(false);
    };
  }, [isInteractive, transport]);
}
