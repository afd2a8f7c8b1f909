import { useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useOverlayStore } from './use-overlay-store';
import { useErrorToast } from './use-toast';

interface AsyncAction<Args extends unknown[]> {
  /** Never rejects. Resolves to whether the action ran and succeeded. */
  readonly run: (...args: Args) => Promise<boolean>;
  /** False while the action waits for the answer to a confirmation. */
  readonly isPending: boolean;
}

/** Runs action at most once at a time. A rejection goes to onError, by default an error toast. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError?: (error: unknown) => void,
): AsyncAction<Args> {
  const showError = useErrorToast();
  const [isRunning, setIsRunning] = useState(false);
  const isPending = useStore(
    useOverlayStore(),
    ({ questions }) => isRunning && questions.length === 0,
  );
  // isRunning changes only on the next render, after a fast second press has been handled.
  const isRunningRef = useRef(false);

  const handleError = onError ?? showError;

  async function attemptAction(args: Args): Promise<boolean> {
    try {
      await action(...args);
      return true;
    } catch (error) {
      handleError(error);
      return false;
    }
  }

  async function run(...args: Args): Promise<boolean> {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setIsRunning(true);
    // React Compiler skips a hook that has a `finally` clause, and `run` would change in each render.
    return attemptAction(args).finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { run, isPending };
}
