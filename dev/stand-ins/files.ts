import { DEFAULT_MIME_TYPE } from '@/services/documents';
import { getFileContent } from '@/services/text-file';
import type { DocumentService, TextFile } from '@/services/types';

export const documents: DocumentService = {
  async pickDocument() {
    const file = await chooseFile();
    if (!file) return null;
    return {
      fileName: file.name,
      mimeType: file.type || DEFAULT_MIME_TYPE,
      sizeBytes: file.size,
      formDataValue: file,
    };
  },

  async openDocument({ url, token, fileName }) {
    const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
    if (!response.ok) throw new Error(`GET ${url} returned status=${response.status}`);
    downloadBlob(await response.blob(), fileName);
  },
};

export async function downloadTextFile(file: TextFile): Promise<void> {
  downloadBlob(new Blob([getFileContent(file)], { type: file.mimeType }), file.fileName);
}

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
