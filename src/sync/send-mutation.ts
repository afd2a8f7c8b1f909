import { ApiError } from '@/api/api-error';
import type { ApiClient } from '@/api/client';

import type { Mutation } from './mutations';

const NOTE_ROUTE = '/meetings/{meetingId}/notes/{noteId}';
const TASK_ROUTE = '/tasks/{taskId}';
const GUEST_ROUTE = '/meetings/{meetingId}/guests/{guestId}';

/** A 404 means that the record is already deleted. */
function ignoreNotFound(error: unknown): void {
  if (!(error instanceof ApiError && error.status === 404)) throw error;
}

export function sendMutation(
  { request }: ApiClient,
  mutation: Mutation,
  idempotencyKey: string,
): Promise<unknown> {
  switch (mutation.type) {
    case 'createNote': {
      const path = { meetingId: mutation.meetingId, noteId: mutation.note.record.id };
      return request('put', NOTE_ROUTE, { path, body: mutation.body, idempotencyKey });
    }
    case 'updateNote': {
      const path = { meetingId: mutation.meetingId, noteId: mutation.note.record.id };
      return request('patch', NOTE_ROUTE, { path, body: mutation.body, idempotencyKey });
    }
    case 'deleteNote': {
      const path = { meetingId: mutation.meetingId, noteId: mutation.note.record.id };
      const query = { taskAction: mutation.taskAction };
      return request('delete', NOTE_ROUTE, { path, query, idempotencyKey }).catch(ignoreNotFound);
    }
    case 'createTask': {
      const path = { taskId: mutation.task.record.id };
      return request('put', TASK_ROUTE, { path, body: mutation.body, idempotencyKey });
    }
    case 'updateTask': {
      const path = { taskId: mutation.task.record.id };
      return request('patch', TASK_ROUTE, { path, body: mutation.body, idempotencyKey });
    }
    case 'deleteTask': {
      const path = { taskId: mutation.task.record.id };
      return request('delete', TASK_ROUTE, { path, idempotencyKey }).catch(ignoreNotFound);
    }
    case 'createComment': {
      const path = { taskId: mutation.task.record.id, commentId: mutation.comment.id };
      const options = { path, body: mutation.body, idempotencyKey };
      return request('put', '/tasks/{taskId}/comments/{commentId}', options);
    }
    case 'setAttendance': {
      const path = { meetingId: mutation.meetingId };
      const options = { path, body: mutation.body, idempotencyKey };
      return request('patch', '/meetings/{meetingId}/attendance', options);
    }
    case 'addGuest': {
      const path = { meetingId: mutation.meetingId, guestId: mutation.guestId };
      return request('put', GUEST_ROUTE, { path, body: mutation.body, idempotencyKey });
    }
    case 'removeGuest': {
      const path = { meetingId: mutation.meetingId, guestId: mutation.guestId };
      return request('delete', GUEST_ROUTE, { path, idempotencyKey }).catch(ignoreNotFound);
    }
  }
}
