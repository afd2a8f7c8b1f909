import AsyncStorage from '@react-native-async-storage/async-storage';

// The library's mock routes `setItem`, `getItem` and `removeItem` through these three functions.
const multiSet = jest.mocked(AsyncStorage.multiSet);
const multiGet = jest.mocked(AsyncStorage.multiGet);
const multiRemove = jest.mocked(AsyncStorage.multiRemove);
const writePairs = multiSet.getMockImplementation();
const readPairs = multiGet.getMockImplementation();
const removeKeys = multiRemove.getMockImplementation();

export function restoreStorage() {
  multiSet.mockImplementation(writePairs);
  multiGet.mockImplementation(readPairs);
  multiRemove.mockImplementation(removeKeys);
}

afterEach(restoreStorage);

/** Fails every write, or those that `isRejected` selects, until `restoreStorage`. */
export function rejectStorageWrites(isRejected = (_key: string, _value: string) => true) {
  multiSet.mockImplementation(async (pairs) => {
    if (pairs.some(([key, value]) => isRejected(key, value))) throw new Error('Storage is full');
    await writePairs?.(pairs);
  });
}

export function rejectStorageRemovals() {
  multiRemove.mockRejectedValue(new Error('Storage is read-only'));
}

export function rejectStorageReads() {
  multiGet.mockRejectedValue(new Error('Storage is unreadable'));
}

export function delayStorageReads(delayMs: number) {
  multiGet.mockImplementation(async (keys) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return (await readPairs?.(keys)) ?? [];
  });
}

/** Every stored key and value as one string. */
export async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
