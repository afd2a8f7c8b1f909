import { useEffect, useId } from 'react';
import { useStore } from 'zustand';

import { useOverlayStore } from '@/hooks/use-overlay-store';

import { OverlayHostContext } from './BaseModal';
import { QuestionDialog } from './QuestionDialog';
import { ToastPresenter } from './ToastPresenter';

/**
 * Renders the current toast and question while it is the frontmost host. The app's root and every
 * open modal contain one, because nothing outside a native modal can appear above it.
 */
export function OverlayHost() {
  const id = useId();
  const store = useOverlayStore();
  const isFrontmost = useStore(store, (state) => state.hostIds.at(-1) === id);
  const toast = useStore(store, (state) => state.toast);
  const question = useStore(store, (state) => state.questions[0]);

  useEffect(() => store.registerHost(id), [store, id]);

  if (!isFrontmost) return null;
  return (
    <>
      {/* A host inside the question's own dialog would become frontmost and unmount that dialog. */}
      <OverlayHostContext value={null}>
        {question && <QuestionDialog key={question.id} question={question} />}
      </OverlayHostContext>
      {toast && <ToastPresenter toast={toast} onHide={store.hideToast} />}
    </>
  );
}
