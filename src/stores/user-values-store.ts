import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

import { getKeyPrefix, readKeys } from '@/sync/storage-keys';

/** Small JSON values that belong to one user on this device, such as drafts and filters. */
export function createUserValuesStore(userId: string) {
  const keyPrefix = getKeyPrefix(userId, 'value');
  const store = createStore<Readonly<Record<string, unknown>>>(() => ({}));
  let isStopped = false;

  async function restore(): Promise<void> {
    const records = await readKeys(keyPrefix);
    store.setState(Object.fromEntries(records.map(({ name, json }) => [name, JSON.parse(json)])));
  }

  /** `undefined` removes the value. When storage fails, the value stays in memory only. */
  function setValue(name: string, value: unknown): void {
    if (isStopped) return;
    store.setState({ [name]: value });
    const storageWrite =
      value === undefined
        ? AsyncStorage.removeItem(keyPrefix + name)
        : AsyncStorage.setItem(keyPrefix + name, JSON.stringify(value));
    storageWrite.catch(() => undefined);
  }

  function stop(): void {
    isStopped = true;
  }

  return { store, restore, setValue, stop };
}
