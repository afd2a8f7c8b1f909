import { File, Paths } from 'expo-file-system';

import { clearFileCache, prepareCacheFile } from '@/services/file-cache';

it('deletes a downloaded or generated file', async () => {
  const file = prepareCacheFile('Minutes.pdf');
  file.create();

  await clearFileCache();

  expect(file.exists).toBe(false);
});

it('deletes the document picker’s copy of a file', async () => {
  const file = new File(Paths.cache, 'DocumentPicker', 'copy.pdf');
  file.create({ intermediates: true });

  await clearFileCache();

  expect(file.exists).toBe(false);
});
