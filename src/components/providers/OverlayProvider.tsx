import { useState, type ReactNode } from 'react';

import { OverlayHostContext } from '@/components/ui/BaseModal';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { OverlayStoreContext } from '@/hooks/use-overlay-store';
import { createOverlayStore } from '@/stores/overlay-store';

const overlayHost = <OverlayHost />;

export function OverlayProvider({ children }: { readonly children: ReactNode }) {
  const [store] = useState(createOverlayStore);
  return (
    <OverlayStoreContext value={store}>
      <OverlayHostContext value={overlayHost}>
        {children}
        {overlayHost}
      </OverlayHostContext>
    </OverlayStoreContext>
  );
}
