import { useEffect, useRef } from 'react';

import { ApiError } from '@/api/api-error';
import { useStores } from '@/hooks/use-stores';
import { useErrorToast } from '@/hooks/use-toast';

const MIN_TOAST_INTERVAL_MS = 60_000;

/**
 * Shows a toast when the server stops answering: once per outage, and at most once a minute.
 * Without a network the banner is enough, and signed-out forms report their own errors.
 */
export function useConnectionToast(): void {
  const { connectivity, session } = useStores();
  const showError = useErrorToast();
  const lastToastTimeRef = useRef(-Infinity);

  useEffect(
    () =>
      connectivity.subscribe(({ serverError, isNetworkConnected, isForeground }, previous) => {
        if (!serverError || previous.serverError || !isNetworkConnected || !isForeground) return;
        const isThrottled = Date.now() - lastToastTimeRef.current < MIN_TOAST_INTERVAL_MS;
        if (isThrottled || session.getState().status !== 'signedIn') return;
        lastToastTimeRef.current = Date.now();
        showError(new ApiError({ code: serverError, message: 'The server did not answer' }));
      }),
    [connectivity, session, showError],
  );
}
