import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';

import { pressButton } from './controls';
import { buildMeeting } from './factories';
import { renderApp } from './render-app';
import { NOTE_ROUTE } from './routes';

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

export function addNote(text: string) {
  enterText(text);
  return pressButton('Add note');
}
