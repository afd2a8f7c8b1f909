import { useMemo, useRef, useState } from 'react';

import { sendAgendaChange } from '@/api/agenda';
import { getMeetingResource } from '@/api/meetings';
import type { Schemas } from '@/api/types';
import { useStoreMeeting } from '@/hooks/meetings/use-store-meeting';
import { useSnapshots } from '@/hooks/sync/use-resource';
import { useStoredValue } from '@/hooks/sync/use-stored-value';
import { useApiClient } from '@/hooks/use-api-client';
import { useErrorToast } from '@/hooks/use-toast';
import {
  applyAgendaChange,
  listTypedTexts,
  type AgendaChange,
} from '@/utils/agenda/agenda-changes';

const NO_CHANGES: readonly AgendaChange[] = [];

/**
 * Displays each change at once and sends the changes in order. A failed change is reverted; if it
 * contains typed text, it stays in `failedChanges` until it is retried or discarded.
 */
export function useAgendaChanges({ id: meetingId, agendaItems }: Schemas['Meeting']) {
  const client = useApiClient();
  const storeMeeting = useStoreMeeting();
  const { refetch } = useSnapshots();
  const showError = useErrorToast();
  const lastRequestRef = useRef(Promise.resolve());
  const [pendingChanges, setPendingChanges] = useState(NO_CHANGES);
  const [failedChanges, setFailedChanges, getFailedChanges] = useStoredValue(
    `agenda-failed-changes:${meetingId}`,
    NO_CHANGES,
  );
  const items = useMemo(
    () => pendingChanges.reduce(applyAgendaChange, agendaItems),
    [pendingChanges, agendaItems],
  );

  async function sendChange(change: AgendaChange): Promise<void> {
    try {
      storeMeeting(await sendAgendaChange(client, meetingId, change));
    } catch (error) {
      showError(error);
      if (listTypedTexts(change).length > 0) setFailedChanges([...getFailedChanges(), change]);
      void refetch(getMeetingResource(meetingId));
    }
    setPendingChanges((changes) => changes.filter((each) => each !== change));
  }

  function submitChange(change: AgendaChange): void {
    setPendingChanges((changes) => [...changes, change]);
    lastRequestRef.current = lastRequestRef.current.then(() => sendChange(change));
  }

  function discardChange(change: AgendaChange): void {
    const remainingChanges = getFailedChanges().filter((each) => each !== change);
    setFailedChanges(remainingChanges.length > 0 ? remainingChanges : undefined);
  }

  function retryChange(change: AgendaChange): void {
    discardChange(change);
    submitChange(change);
  }

  return { items, submitChange, failedChanges, retryChange, discardChange };
}
