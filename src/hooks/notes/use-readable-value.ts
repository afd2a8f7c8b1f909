import { useCallback } from 'react';

import { useAccount } from '../use-session';
import { useStoredValue } from '../use-stored-value';

/** `useStoredValue` with a third element that reads the latest value without waiting for a render. */
export function useReadableValue<Value>(name: string, defaultValue: Value) {
  const [value, setValue] = useStoredValue(name, defaultValue);
  const { store } = useAccount((account) => account.values);
  const getValue = useCallback(
    // Only setValue writes under `name`, so the stored value has its type.
    () => (store.getState()[name] as Value | undefined) ?? defaultValue,
    [store, name, defaultValue],
  );
  return [value, setValue, getValue] as const;
}
