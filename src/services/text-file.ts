import { shareAsync } from 'expo-sharing';

import { prepareCacheFile } from './file-cache';
import type { TextFile } from './types';

const BYTE_ORDER_MARK = '\uFEFF';

export async function shareTextFile(textFile: TextFile): Promise<void> {
  const file = prepareCacheFile(textFile.fileName);
  file.create();
  file.write(getFileContent(textFile));
  await shareAsync(file.uri, { mimeType: textFile.mimeType, dialogTitle: textFile.fileName });
}

/** Excel reads CSV as UTF-8 only after a byte order mark, which decoding a response can strip. */
export function getFileContent({ mimeType, text }: TextFile): string {
  const needsByteOrderMark = mimeType === 'text/csv' && !text.startsWith(BYTE_ORDER_MARK);
  return needsByteOrderMark ? BYTE_ORDER_MARK + text : text;
}
