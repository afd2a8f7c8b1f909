import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { documents } from '@/services/documents';
import { clearFileCache } from '@/services/file-cache';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REMOTE_DOCUMENT = {
  url: 'https://api.test.example/api/v1/documents/1',
  token: 'session-token',
  fileName: 'Протокол #1.pdf',
  mimeType: 'application/pdf',
};

function stubPickedFile(assetFields = {}) {
  const file = new File(Paths.cache, 'DocumentPicker', 'copy.pdf');
  file.create({ intermediates: true });
  file.write('12345');
  const asset = { uri: file.uri, name: '議事録.pdf', ...assetFields };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return file;
}

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

beforeEach(() => {
  jest.mocked(startActivityAsync).mockRejectedValue(new Error('No Activity found'));
});

afterEach(async () => {
  jest.restoreAllMocks();
  await clearFileCache();
});

describe('pickDocument', () => {
  it('describes the picked file for upload', async () => {
    const { uri } = stubPickedFile({ size: 2048, mimeType: 'application/pdf' });

    expect(await documents.pickDocument()).toEqual({
      fileName: '議事録.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 2048,
      formDataValue: { uri, name: '議事録.pdf', type: 'application/pdf' },
    });
  });

  it('supplies the size and type when the picker omits them', async () => {
    stubPickedFile();

    expect(await documents.pickDocument()).toMatchObject({
      sizeBytes: 5,
      mimeType: 'application/octet-stream',
    });
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await documents.pickDocument()).toBeNull();
  });
});

describe('openDocument', () => {
  it('downloads with the bearer token', async () => {
    const download = jest.spyOn(File, 'downloadFileAsync');

    await documents.openDocument(REMOTE_DOCUMENT);

    const [url, , options] = download.mock.lastCall;
    expect([url, options.headers]).toEqual([
      REMOTE_DOCUMENT.url,
      { Authorization: 'Bearer session-token' },
    ]);
  });

  it('prefers a viewer to the share sheet on Android only', async () => {
    jest.mocked(startActivityAsync).mockResolvedValue({ resultCode: 0 });
    const intent = expect.objectContaining({ type: 'application/pdf', flags: 1 });

    await documents.openDocument(REMOTE_DOCUMENT);

    expect({
      intents: jest.mocked(startActivityAsync).mock.calls,
      shareCount: jest.mocked(shareAsync).mock.calls.length,
    }).toEqual(
      Platform.select({
        android: { intents: [['android.intent.action.VIEW', intent]], shareCount: 0 },
        ios: { intents: [], shareCount: 1 },
      }),
    );
  });

  it('shares an export even when there is a viewer', async () => {
    jest.mocked(startActivityAsync).mockResolvedValue({ resultCode: 0 });

    await documents.openDocument({ ...REMOTE_DOCUMENT, isExport: true });

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  it('shares the download under its own name when there is no viewer', async () => {
    await documents.openDocument(REMOTE_DOCUMENT);

    expect(getSharedFile()).toMatchObject({ name: 'Протокол #1.pdf', exists: true });
  });

  it('rejects when the download fails', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('status 404'));

    await expect(documents.openDocument(REMOTE_DOCUMENT)).rejects.toThrow('status 404');
  });
});
