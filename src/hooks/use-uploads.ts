import { useStore } from 'zustand';

import type { Schemas } from '@/api/types';

import { useAccount } from './use-session';

export function useUploads(meeting: Schemas['Meeting']) {
  const { store, startUpload, retryUpload, removeUpload } = useAccount(({ uploads }) => uploads);
  // A poll can list a document whose own response is still on its way, or was lost.
  const uploads = useStore(store).uploads.filter(
    ({ meetingId, documentId }) =>
      meetingId === meeting.id && !meeting.documents.some(({ id }) => id === documentId),
  );
  return { uploads, startUpload, retryUpload, removeUpload };
}
