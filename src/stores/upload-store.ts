import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { convertToApiError, type ApiError } from '@/api/api-error';
import type { ApiClient } from '@/api/client';
import { uploadDocument } from '@/api/documents';
import { getMeetingResource } from '@/api/meetings';
import type { PickedDocument } from '@/services/types';
import type { ResourceLoader } from '@/sync/resource-loader';

export interface Upload {
  /** The same for every attempt, so a retry after a lost response adds no second document. */
  readonly documentId: string;
  readonly meetingId: string;
  readonly file: PickedDocument;
  /** From 0 to 100. */
  readonly percent: number;
  readonly error: ApiError | null;
}

export type UploadStore = ReturnType<typeof createUploadStore>;

/** One user's unfinished uploads. They outlive a screen, but not a restart of the app. */
export function createUploadStore(client: ApiClient, loader: Pick<ResourceLoader, 'replace'>) {
  const store = createStore<{ uploads: readonly Upload[] }>(() => ({ uploads: [] }));
  const controllers = new Map<string, AbortController>();

  function updateUpload(documentId: string, fields: Partial<Upload>): void {
    store.setState(({ uploads }) => ({
      uploads: uploads.map((upload) =>
        upload.documentId === documentId ? { ...upload, ...fields } : upload,
      ),
    }));
  }

  /** Aborts the transfer if it is still in progress. */
  function removeUpload(documentId: string): void {
    controllers.get(documentId)?.abort();
    store.setState(({ uploads }) => ({
      uploads: uploads.filter((upload) => upload.documentId !== documentId),
    }));
  }

  async function sendUpload(upload: Upload): Promise<void> {
    const { documentId, meetingId, file } = upload;
    if (controllers.has(documentId)) return;
    const controller = new AbortController();
    controllers.set(documentId, controller);
    updateUpload(documentId, { percent: 0, error: null });
    try {
      const meeting = await uploadDocument(client, upload, file, {
        signal: controller.signal,
        onUploadProgress: (fraction) =>
          updateUpload(documentId, { percent: Math.floor(fraction * 100) }),
      });
      loader.replace(getMeetingResource(meetingId), meeting);
      removeUpload(documentId);
    } catch (error) {
      updateUpload(documentId, { error: convertToApiError(error) });
    } finally {
      controllers.delete(documentId);
    }
  }

  function startUpload(meetingId: string, file: PickedDocument): void {
    const upload = { documentId: randomUUID(), meetingId, file, percent: 0, error: null };
    store.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
    void sendUpload(upload);
  }

  function stop(): void {
    controllers.forEach((controller) => controller.abort());
  }

  return { store, startUpload, retryUpload: sendUpload, removeUpload, stop };
}
