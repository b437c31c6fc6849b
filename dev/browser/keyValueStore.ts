import type { KeyValueStore } from '@/src/services/KeyValueStore';

import type { ScenarioDatabase } from './scenarioDatabase';

export function createBrowserKeyValueStore(database: ScenarioDatabase): KeyValueStore {
  return {
    getItem: async (key) => (await database.get('values', key)) ?? null,
    async setItem(key, value) {
      await database.put('values', value, key);
    },
    removeItem: (key) => database.delete('values', key),
  };
}
