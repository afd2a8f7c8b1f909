import type { Schemas } from '@/api/types';
import type { MeetingFormParams } from '@/navigation/types';

import { pressButton } from './controls';
import { buildMeeting } from './factories';
import { renderApp } from './render-app';
import { createServer } from './server';

interface FormOptions {
  params?: MeetingFormParams;
  meetings?: Schemas['Meeting'][];
  contacts?: Schemas['Person'][];
  importedMeetings?: Schemas['ImportedMeeting'][];
}

export async function renderMeetingForm(options: FormOptions = {}) {
  const { params, meetings = [], contacts = [], importedMeetings = [] } = options;
  const server = createServer({ meetings });
  server.on('get', '/contacts', () => ({ items: contacts }));
  server.on('get', '/imported-meetings', () => ({ items: importedMeetings }));
  server.on('post', '/meetings', ({ body }) => {
    const meeting = buildMeeting({ id: body.id, title: body.title });
    server.records.meetings.push(meeting);
    return meeting;
  });
  server.on('patch', '/meetings/{meetingId}', ({ body }) => ({
    ...meetings[0],
    startsAt: body.startsAt ?? meetings[0].startsAt,
  }));
  const app = await renderApp({ route: 'MeetingForm', params, server });

  return {
    ...app,
    async save() {
      await pressButton(/^Save (meeting|draft)$/);
    },
    getCreateBodies: () => server.getRequests('post', '/meetings').map(({ body }) => body),
  };
}
