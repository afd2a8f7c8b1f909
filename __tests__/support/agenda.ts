import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { applyAgendaChange, type AgendaChange, type NewItem } from '@/utils/agenda/agenda-changes';

import { buildAgendaItem, buildMeeting } from './factories';
import { renderApp } from './render-app';
import { createServer } from './server';

export const ITEMS_ROUTE = '/meetings/{meetingId}/agenda-items';
export const ITEM_ROUTE = '/meetings/{meetingId}/agenda-items/{itemId}';
export const MOVE_ROUTE = '/meetings/{meetingId}/agenda-items/{itemId}/move';

/** Opens the agenda of a meeting that by default has Welcome, Budget and Fair, 15 minutes each. */
export async function renderAgenda(fields: Partial<Schemas['Meeting']> = {}) {
  const agendaItems = ['Welcome', 'Budget', 'Fair'].map((title) => buildAgendaItem({ title }));
  const server = createServer({ meetings: [buildMeeting({ agendaItems, ...fields })] });
  const [meeting] = server.records.meetings;

  function storeChange(change: AgendaChange) {
    meeting.agendaItems = [...applyAgendaChange(meeting.agendaItems, change)];
    return meeting;
  }

  server.on('post', ITEMS_ROUTE, ({ body }) =>
    storeChange({ type: 'add', items: body.items as NewItem[] }),
  );
  server.on('patch', ITEM_ROUTE, ({ path, body }) =>
    storeChange({ type: 'update', ...path, fields: body }),
  );
  server.on('post', MOVE_ROUTE, ({ path, body }) =>
    storeChange({ type: 'move', ...path, ...body }),
  );
  server.on('delete', ITEM_ROUTE, ({ path }) => storeChange({ type: 'delete', ...path }));
  const app = await renderApp({ route: 'Meeting', params: { meetingId: meeting.id }, server });
  return { ...app, meeting };
}

export function listItemTitles() {
  return screen.queryAllByText(/^\d+\. /).map(({ children }) => children.join(''));
}
