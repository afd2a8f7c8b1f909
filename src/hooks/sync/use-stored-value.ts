import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/use-session';

/** Returns readValue, which reads a value of useStoredValue without subscribing to it. */
export function useStoredValueReader() {
  const values = useAccount((account) => account.values);
  // The caller states the type that it stores under `name`.
  return useCallback(
    <Value>(name: string) => values.store.getState()[name] as Value | undefined,
    [values],
  );
}

/**
 * State that survives a restart and is erased on sign-out, such as a draft or a filter. `Value` must
 * be small and JSON-serializable. Setting `undefined` removes it and restores `defaultValue`.
 * The third element reads the current value, for a callback that outlives its render.
 */
export function useStoredValue<Value>(
  name: string,
  defaultValue: Value,
): [Value, (value: Value | undefined) => void, () => Value] {
  const values = useAccount((account) => account.values);
  const readValue = useStoredValueReader();
  // Only the setter below writes under `name`, so the stored value has its type.
  const value = useStore(values.store, (state) => state[name] as Value | undefined);
  const setValue = useCallback(
    (nextValue: Value | undefined) => values.setValue(name, nextValue),
    [values, name],
  );
  const getValue = useCallback(
    () => readValue<Value>(name) ?? defaultValue,
    [readValue, name, defaultValue],
  );
  return [value === undefined ? defaultValue : value, setValue, getValue];
}
