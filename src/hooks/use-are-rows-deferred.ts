import { useDeferredValue } from 'react';

/**
 * With `isEnabled`, true in the first render and after each change of `contentKey`. The caller then
 * renders a skeleton or only the visible rows, and a background render mounts the others.
 * Disable it for a short list on a visible screen, where a skeleton would only flicker.
 */
export function useAreRowsDeferred(contentKey: string, isEnabled: boolean): boolean {
  const renderedKey = useDeferredValue<string | null>(contentKey, null);
  return isEnabled && renderedKey !== contentKey;
}
