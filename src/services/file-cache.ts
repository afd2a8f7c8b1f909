import { Directory, File, Paths } from 'expo-file-system';

import { sanitizeFileName } from './file-name';

const USER_FILES_DIRECTORY = 'user-files';
/** Where expo-document-picker copies each picked file. */
const PICKED_FILES_DIRECTORY = 'DocumentPicker';

/** Returns an unused path for a downloaded or generated file, deleting any file of that name. */
export function prepareCacheFile(fileName: string): File {
  const directory = new Directory(Paths.cache, USER_FILES_DIRECTORY);
  directory.create({ idempotent: true });
  const file = new File(directory, sanitizeFileName(fileName));
  if (file.exists) file.delete();
  return file;
}

export async function clearFileCache(): Promise<void> {
  for (const directoryName of [USER_FILES_DIRECTORY, PICKED_FILES_DIRECTORY]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}
