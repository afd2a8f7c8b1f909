import type { PickedDocument } from '@/services/types';

import type { ApiClient } from './client';
import { createResource } from './resource';

const ROUTE = '/meetings/{meetingId}/documents/{documentId}';

interface DocumentPath {
  readonly meetingId: string;
  readonly documentId: string;
}

export function uploadDocument(
  client: ApiClient,
  { meetingId, documentId }: DocumentPath,
  file: PickedDocument,
  options: { signal: AbortSignal; onUploadProgress: (fraction: number) => void },
) {
  const body = new FormData();
  body.append('fileName', file.fileName);
  body.append('file', file.formDataValue);
  return client.request('put', ROUTE, { path: { meetingId, documentId }, body, ...options });
}

export function getDocumentDownload(client: ApiClient, path: DocumentPath) {
  return client.getDownloadRequest(createResource(ROUTE, { path }));
}

export function deleteDocument(client: ApiClient, path: DocumentPath) {
  return client.request('delete', ROUTE, { path });
}
