import { useRef } from 'react';

import { useStoredValue } from './sync/use-stored-value';
import { useAsyncAction } from './use-async-action';

/** A stored draft that is cleared once `submit` resolves, unless it was edited in the meantime. */
export function useSubmittableDraft<Draft>(
  name: string,
  emptyDraft: Draft,
  submit: (draft: Draft) => Promise<void>,
) {
  const [draft, storeDraft] = useStoredValue(name, emptyDraft);
  const isEditedRef = useRef(false);
  const submission = useAsyncAction(async () => {
    isEditedRef.current = false;
    await submit(draft);
    if (!isEditedRef.current) storeDraft(undefined);
  });

  function setDraft(nextDraft: Draft): void {
    isEditedRef.current = true;
    storeDraft(nextDraft === emptyDraft ? undefined : nextDraft);
  }

  return { draft, setDraft, submitDraft: submission.run };
}
