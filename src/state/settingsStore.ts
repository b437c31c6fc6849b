import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { settingsSchema, type Settings } from '@/src/domain/settings';
import type { KeyValueStore } from '@/src/services/KeyValueStore';

export function createSettingsStore(keyValueStore: KeyValueStore): StoreApi<Settings> {
  return createStore<Settings>()(
    persist(() => settingsSchema.parse({}), {
      name: 'settings',
      storage: createJSONStorage(() => keyValueStore),
      merge: (storedValue, defaults) => settingsSchema.catch(defaults).parse(storedValue),
    }),
  );
}
