import { useCallback } from 'react';

import type { ToastMessage } from '@/stores/overlay-store';

import { useErrorMessage } from './use-error-message';
import { useOverlayStore } from './use-overlay-store';

/** Returns showToast. A new toast replaces the current one; kind defaults to 'success'. */
export function useToast(): (toast: ToastMessage) => void {
  return useOverlayStore().showToast;
}

/** Returns showError, which shows the translated message for any thrown value. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    (error) => showToast({ kind: 'error', message: getErrorMessage(error) }),
    [showToast, getErrorMessage],
  );
}
