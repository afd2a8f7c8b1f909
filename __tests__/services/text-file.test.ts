import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { shareTextFile } from '@/services/text-file';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

it('replaces an earlier export of the same name', async () => {
  const jsonFile = { fileName: 'export.json', mimeType: 'application/json' };
  await shareTextFile({ ...jsonFile, text: '["earlier"]' });

  await shareTextFile({ ...jsonFile, text: '[]' });

  expect(await getSharedFile().text()).toBe('[]');
});

it.each(['a', '\uFEFFa'])('starts the CSV text %j with one byte order mark', async (text) => {
  await shareTextFile({ fileName: 'tasks.csv', mimeType: 'text/csv', text });

  expect([...(await getSharedFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0x61]);
});
