import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';

import { buildMeeting } from './factories';
import { renderApp, runAndSettle } from './render-app';

export const NOTE_ROUTE = '/meetings/{meetingId}/notes/{noteId}';

/** Opens Notes of a meeting that has just started. */
export async function renderNotes(fields: Partial<Schemas['Meeting']> = {}, noteId?: string) {
  const meeting = buildMeeting({ startsAt: new Date().toISOString(), ...fields });
  const app = await renderApp({
    route: 'Meeting',
    params: { meetingId: meeting.id, segment: 'notes', noteId },
    meetings: [meeting],
  });
  return {
    ...app,
    storedMeeting: app.server.records.meetings[0],
    listBodies: (method: 'put' | 'patch') =>
      app.server.getRequests(method, NOTE_ROUTE).map(({ body }) => body),
  };
}

export function getComposer() {
  return screen.getByPlaceholderText(/^(Note on|Decision on|Task for) /);
}

export function enterText(text: string, input = getComposer()) {
  fireEvent.changeText(input, text);
  fireEvent(input, 'selectionChange', {
    nativeEvent: { selection: { start: text.length, end: text.length } },
  });
}

export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  // The handler’s promise is not awaited, since it can be waiting for a dialog.
  await runAndSettle(() => void fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function addNote(text: string) {
  enterText(text);
  return pressButton('Add note');
}
