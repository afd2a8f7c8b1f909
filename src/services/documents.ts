import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { prepareCacheFile } from './file-cache';
import type { DocumentService } from './types';

export const DEFAULT_MIME_TYPE = 'application/octet-stream';
const FLAG_GRANT_READ_URI_PERMISSION = 1;

export const documents: DocumentService = {
  async pickDocument() {
    // The copy stays readable for a retry after the provider's temporary access has ended.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;

    const mimeType = asset.mimeType ?? DEFAULT_MIME_TYPE;
    return {
      fileName: asset.name,
      mimeType,
      sizeBytes: asset.size ?? new File(asset.uri).size,
      // React Native's FormData streams a {uri, name, type} object; the DOM types only allow Blob.
      formDataValue: { uri: asset.uri, name: asset.name, type: mimeType } as unknown as Blob,
    };
  },

  async openDocument({ url, token, fileName, mimeType, isExport }) {
    const file = prepareCacheFile(fileName);
    await File.downloadFileAsync(url, file, {
      headers: { Authorization: `Bearer ${token}` },
      idempotent: true,
    });
    const prefersViewer = Platform.OS === 'android' && !isExport;
    if (prefersViewer && (await openInAndroidViewer(file, mimeType))) return;
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};

/** Android's share sheet may list no viewer. Resolves to false when no app opens `mimeType`. */
async function openInAndroidViewer(file: File, mimeType: string): Promise<boolean> {
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: file.contentUri,
      type: mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
    return true;
  } catch {
    return false;
  }
}
