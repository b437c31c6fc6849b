import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { RuntimeProvider } from '@/src/components/RuntimeProvider';
import type { Services } from '@/src/services/Services';

import { routeContext } from './routeContext';

type Props = { services: Services };

/** The whole app. The phone and dev entry points differ only in the services that they pass. */
export function AppRoot({ services }: Props): ReactNode {
  return (
    <RuntimeProvider services={services}>
      <ExpoRoot context={routeContext} />
    </RuntimeProvider>
  );
}
