import { useDeferredValue } from 'react';

/**
 * True in the first render of a long list and after each change of `contentKey`. The caller then
 * renders a skeleton or only the visible rows, and a background render mounts the others.
 * A short list is never deferred, because a skeleton would only flicker.
 */
export function useAreRowsDeferred(contentKey: string, isLongList: boolean): boolean {
  const renderedKey = useDeferredValue<string | null>(contentKey, null);
  return isLongList && renderedKey !== contentKey;
}
