import { useDeferredValue } from 'react';

/**
 * True in the first render of a long list and after each change of `contentKey`. The caller then
 * renders a skeleton, so that the tap gets a response before a background render mounts the rows.
 * A short list is never deferred, because its skeleton would only flicker.
 */
export function useAreRowsDeferred(contentKey: string, isLongList: boolean): boolean {
  const renderedKey = useDeferredValue<string | null>(contentKey, null);
  return isLongList && renderedKey !== contentKey;
}
