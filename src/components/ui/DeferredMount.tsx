import { useDeferredValue, type ReactNode } from 'react';

/** Mounts closed sheets in a background render, so that they do not delay a screen's first frame. */
export function DeferredMount({ children }: { readonly children: ReactNode }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
