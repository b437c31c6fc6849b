import AsyncStorageMock from '@react-native-async-storage/async-storage/jest/async-storage-mock';

import type { KeyValueStore } from '@/src/services/KeyValueStore';

import { createFakeServices } from '../fakes/createFakeServices';

describe.each<[string, KeyValueStore]>([
  ['memory', createFakeServices().keyValueStore],
  ['AsyncStorage', AsyncStorageMock],
])('%s key-value store', (_name, store) => {
  it('returns null for a missing key', async () => {
    expect(await store.getItem('missing')).toBeNull();
  });

  it('returns the last value of a key', async () => {
    await store.setItem('key', 'first');
    await store.setItem('key', 'second');

    expect(await store.getItem('key')).toBe('second');
  });

  it('returns null for a removed key', async () => {
    await store.setItem('key', 'value');
    await store.removeItem('key');

    expect(await store.getItem('key')).toBeNull();
  });
});
