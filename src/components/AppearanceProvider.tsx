import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/src/hooks/useRuntime';
import { AppearanceContext } from '@/src/theme/useTheme';

type Props = { children: ReactNode };

/** Applies the appearance setting to the theme and to the system's own views. */
export function AppearanceProvider({ children }: Props): ReactNode {
  const { services, settingsStore } = useRuntime();
  const appearance = useStore(settingsStore, (settings) => settings.appearance);
  useEffect(() => {
    services.systemAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, services]);
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}
