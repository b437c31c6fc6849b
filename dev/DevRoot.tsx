import Constants from 'expo-constants';
import { Suspense, use, type ReactNode } from 'react';
import { Platform, Text } from 'react-native';

import { AppRoot } from '@/src/AppRoot';
import { createHttpClient } from '@/src/device/httpClient';
import type { Services } from '@/src/services/Services';

import { FakeBilling } from './billing/FakeBilling';
import { getPhoneApiUrl } from './phoneApiUrl';

/** The imports are dynamic, because each side's libraries fail to load on the other side. */
async function loadServices(): Promise<Services> {
  if (Platform.OS === 'web') {
    const { startPreview } = await import('./browser/startPreview');
    return startPreview();
  } else {
    const { createDeviceServices } = await import('@/src/device/createDeviceServices');
    const services = createDeviceServices();
    const apiUrl = getPhoneApiUrl(process.env.EXPO_PUBLIC_API_URL, Constants.expoConfig?.hostUri);
    return {
      ...services,
      billing: new FakeBilling(services.keyValueStore),
      httpClient: createHttpClient(apiUrl),
    };
  }
}

const startupPromise = loadServices().catch((error: unknown) => {
  console.error(error);
  return `The dev entry point failed to start. ${error}`;
});

function LoadedApp(): ReactNode {
  const servicesOrMessage = use(startupPromise);
  if (typeof servicesOrMessage === 'string') return <Text>{servicesOrMessage}</Text>;
  return <AppRoot services={servicesOrMessage} />;
}

export function DevRoot(): ReactNode {
  return (
    <Suspense>
      <LoadedApp />
    </Suspense>
  );
}
