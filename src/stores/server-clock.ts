import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'server-clock-offset';
/** A smaller change of the offset is network latency, and is not worth a storage write. */
const MIN_STORED_CHANGE_MS = 2_000;

/** The server's time, estimated from its last response. The offset survives a restart. */
export function createServerClock() {
  let offsetMs = 0;
  let storedOffsetMs = 0;

  async function restore(): Promise<void> {
    storedOffsetMs = Number(await AsyncStorage.getItem(STORAGE_KEY));
    offsetMs = storedOffsetMs;
  }

  function setServerTime(serverTime: number): void {
    offsetMs = serverTime - Date.now();
    if (Math.abs(offsetMs - storedOffsetMs) < MIN_STORED_CHANGE_MS) return;
    storedOffsetMs = offsetMs;
    // After a failure the offset in memory still applies, and the server clamps a future time.
    AsyncStorage.setItem(STORAGE_KEY, String(offsetMs)).catch(() => undefined);
  }

  /** Epoch milliseconds. */
  function getServerTime(): number {
    return Date.now() + offsetMs;
  }

  return { restore, setServerTime, getServerTime };
}
