import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '@/api/api-error';

/**
 * A snapshot of another version is deleted at start-up. Queue entries and values hold the user's
 * own input, so changing their version requires a migration.
 */
const FORMAT_VERSIONS = { snapshot: 1, queue: 1, value: 1 };

type StorageArea = keyof typeof FORMAT_VERSIONS;

/** Rethrows a failure of AsyncStorage with the code that screens translate. */
export function throwStorageError(cause: unknown): never {
  throw new ApiError({ code: 'storage_failed', message: String(cause) });
}

export function getKeyPrefix(userId: string, area: StorageArea): string {
  return `user:${userId}:${area}:v${FORMAT_VERSIONS[area]}:`;
}

/** Reads the JSON text under every key that starts with `prefix`, by the rest of the key. */
export async function readKeys(prefix: string): Promise<{ name: string; json: string }[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const pairs = await AsyncStorage.multiGet(keys);
  return pairs.flatMap(([key, json]) => (json ? [{ name: key.slice(prefix.length), json }] : []));
}

async function removeKeys(isMatch: (key: string) => boolean): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(isMatch);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** Removes the snapshots of other users and format versions, which would exceed the size limit. */
export function removeForeignSnapshots(userId: string): Promise<void> {
  const ownPrefix = getKeyPrefix(userId, 'snapshot');
  return removeKeys((key) => key.split(':')[2] === 'snapshot' && !key.startsWith(ownPrefix));
}

export function removeUserKeys(userId: string): Promise<void> {
  return removeKeys((key) => key.startsWith(`user:${userId}:`));
}
