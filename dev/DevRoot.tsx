import { Suspense, use, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/src/AppRoot';
import type { Services } from '@/src/services/Services';

/** The imports are dynamic, because each side's libraries fail to load on the other side. */
async function loadServices(): Promise<Services> {
  if (Platform.OS === 'web') {
    const { startPreview } = await import('./browser/startPreview');
    return startPreview();
  } else {
    const { createDeviceServices } = await import('@/src/device/createDeviceServices');
    return createDeviceServices();
  }
}

const servicesPromise = loadServices();

function LoadedApp(): ReactNode {
  return <AppRoot services={use(servicesPromise)} />;
}

export function DevRoot(): ReactNode {
  return (
    <Suspense>
      <LoadedApp />
    </Suspense>
  );
}
