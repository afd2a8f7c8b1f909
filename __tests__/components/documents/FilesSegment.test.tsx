import { screen } from '@testing-library/react-native';

import { MAX_DOCUMENTS } from '@/constants/limits';
import { findDialogButton, getButton, pressButton, queryButton } from '@tests/support/controls';
import { ADA, buildMeeting } from '@tests/support/factories';
import { renderApp, runAndSettle } from '@tests/support/render-app';

const ROUTE = '/meetings/{meetingId}/documents/{documentId}';

function buildDocument(fields = {}) {
  return {
    id: 'accounts',
    fileName: 'Accounts.pdf',
    sizeBytes: 1_258_291,
    mime: 'application/pdf',
    uploader: ADA,
    createdAt: '2026-01-05T09:00:00Z',
    canDelete: true,
    ...fields,
  };
}

async function renderFiles(meetingFields = {}) {
  const meeting = buildMeeting(meetingFields);
  const params = { meetingId: meeting.id, segment: 'files' };
  const app = await renderApp({ route: 'Meeting', params, meetings: [meeting] });
  app.server.on('put', ROUTE, ({ path }) => ({
    ...meeting,
    documents: [buildDocument({ id: path.documentId, fileName: 'Протокол.pdf' })],
  }));

  async function addFile(sizeBytes = 1024) {
    const file = { fileName: 'Протокол.pdf', mimeType: 'application/pdf', formDataValue: 'bytes' };
    app.services.documents.pickDocument.mockResolvedValue({ ...file, sizeBytes });
    await pressButton(/Add a file/);
  }

  return { ...app, meeting, addFile };
}

describe('uploading', () => {
  it('lists a file of exactly 25 MiB after its upload', async () => {
    const { addFile } = await renderFiles();

    await addFile(26_214_400);

    expect(getButton(/^Протокол.pdf/)).toBeOnTheScreen();
  });

  it('refuses a larger file before any request', async () => {
    const { addFile, server } = await renderFiles();

    await addFile(26_214_401);

    expect(await screen.findByText('That file is larger than 25 MB.')).toBeOnTheScreen();
    expect(server.getRequests('put', ROUTE)).toEqual([]);
  });

  it('keeps an upload while another segment is shown', async () => {
    const { addFile, server, user } = await renderFiles();
    server.delayNextResponse('put', ROUTE);
    await addFile();

    await user.press(screen.getByRole('tab', { name: /Tasks/ }));
    await user.press(screen.getByRole('tab', { name: /Files/ }));

    expect(screen.getByRole('progressbar', { name: 'Протокол.pdf' })).toBeOnTheScreen();
  });

  it('ignores the response of a cancelled upload', async () => {
    const { addFile, server, user } = await renderFiles();
    const respond = server.delayNextResponse('put', ROUTE);
    await addFile();

    await user.press(getButton(/Cancel uploading/));
    await runAndSettle(respond);

    expect(screen.getByText('No files yet')).toBeOnTheScreen();
  });

  it('shows the reason for a failed upload', async () => {
    const { addFile, server } = await renderFiles();
    server.fail('put', ROUTE, { status: 507, code: 'storage_unavailable' });

    await addFile();

    expect(screen.getByText(/Upload failed. Files are unavailable/)).toBeOnTheScreen();
  });

  it('retries under the same id after a lost response', async () => {
    const { addFile, server } = await renderFiles();
    server.loseNextResponse('put', ROUTE);
    await addFile();

    await pressButton(/Retry uploading/);

    const [first, second] = server.getRequests('put', ROUTE);
    expect(second.path).toEqual(first.path);
  });

  it('is disabled offline', async () => {
    const { goOffline } = await renderFiles();

    await goOffline();

    expect(getButton(/Add a file/)).toBeDisabled();
  });

  it('names the limit of a full meeting', async () => {
    const ids = Array.from({ length: MAX_DOCUMENTS }, (_, index) => String(index));

    await renderFiles({ documents: ids.map((id) => buildDocument({ id })) });

    expect(screen.getByText('A meeting can have up to 100 files.')).toBeOnTheScreen();
  });
});

describe('a document', () => {
  it('shows its size and uploader', async () => {
    await renderFiles({ documents: [buildDocument()] });

    expect(screen.getByText('1.2 MB · Ada')).toBeOnTheScreen();
  });

  it('opens through the device with the session token', async () => {
    const { user, services, meeting } = await renderFiles({ documents: [buildDocument()] });

    await user.press(screen.getByText('Accounts.pdf'));

    expect(services.documents.openDocument).toHaveBeenCalledWith({
      url: `https://api.test.example/api/v1/meetings/${meeting.id}/documents/accounts`,
      token: expect.stringMatching(/^token-/),
      fileName: 'Accounts.pdf',
      mimeType: 'application/pdf',
    });
  });

  it('is named when its download fails', async () => {
    const { user, services } = await renderFiles({ documents: [buildDocument()] });
    services.documents.openDocument.mockRejectedValue(new Error('status 507'));

    await user.press(screen.getByText('Accounts.pdf'));

    expect(await screen.findByText(/“Accounts.pdf” couldn’t be downloaded/)).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    const { user, server, meeting } = await renderFiles({ documents: [buildDocument()] });
    server.on('delete', ROUTE, () => ({ ...meeting, documents: [] }));

    await user.press(getButton('More actions for Accounts.pdf'));
    await user.press(await findDialogButton('Delete'));
    await screen.findByText('Delete “Accounts.pdf”?');
    await user.press(await findDialogButton('Delete'));

    expect(await screen.findByText('No files yet')).toBeOnTheScreen();
  });

  it('has no write action in a read-only meeting', async () => {
    await renderFiles({ canContribute: false, documents: [buildDocument({ canDelete: false })] });

    expect(queryButton(/Add a file|More actions for/)).toBeNull();
  });
});
