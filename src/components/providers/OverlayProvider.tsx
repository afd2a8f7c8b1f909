import { useEffect, useState, type ReactNode } from 'react';

import { OverlayHostContext } from '@/components/ui/BaseModal';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { OverlayStoreContext } from '@/hooks/use-overlay-store';
import { useSession } from '@/hooks/use-session';
import { createOverlayStore } from '@/stores/overlay-store';

const overlayHost = <OverlayHost />;

export function OverlayProvider({ children }: { readonly children: ReactNode }) {
  const [store] = useState(createOverlayStore);
  const isSignedOut = useSession((session) => session.status === 'signedOut');

  // A question can quote the data of the user whose session has just ended.
  useEffect(() => {
    if (isSignedOut) store.cancelQuestions();
  }, [isSignedOut, store]);

  return (
    <OverlayStoreContext value={store}>
      <OverlayHostContext value={overlayHost}>
        {children}
        {overlayHost}
      </OverlayHostContext>
    </OverlayStoreContext>
  );
}
