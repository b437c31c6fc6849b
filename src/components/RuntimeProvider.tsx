import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { handleForeground, startApp } from '@/src/actions/appLifecycle';
import { RuntimeContext } from '@/src/hooks/useRuntime';
import type { Services } from '@/src/services/Services';
import { createRuntime } from '@/src/state/runtime';

import { AppearanceProvider } from './AppearanceProvider';

type Props = { services: Services; children: ReactNode };

export function RuntimeProvider({ services, children }: Props): ReactNode {
  const [runtime] = useState(() => createRuntime(services));

  useEffect(() => startApp(runtime), [runtime]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') handleForeground(runtime);
    });
    return () => subscription.remove();
  }, [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <AppearanceProvider>{children}</AppearanceProvider>
    </RuntimeContext>
  );
}
