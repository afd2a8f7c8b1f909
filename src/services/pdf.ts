import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { prepareCacheFile } from './file-cache';
import type { PdfService } from './types';

// Lengths are in points (1/72 inch).
const A4_SIZE = { width: 595, height: 842 };
const LETTER_SIZE = { width: 612, height: 792 };
const PAGE_MARGIN = 51;
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PR', 'PH', 'CL', 'CO', 'CR', 'GT', 'PA', 'VE'];

export const pdf: PdfService = {
  async sharePdf({ html, title }) {
    const { uri } = await printToFileAsync(buildPrintOptions(html));
    // expo-print names its output with a UUID, which the recipient would see.
    const file = prepareCacheFile(`${title}.pdf`);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', dialogTitle: title });
  },

  async printPdf({ html }) {
    try {
      await printAsync(buildPrintOptions(html));
    } catch (error) {
      if (!isPrintDialogDismissal(error)) throw error;
    }
  },
};

/** Android takes margins only from CSS, and iOS from the `margins` option. */
function buildPrintOptions(html: string): FilePrintOptions {
  const isLetterRegion = LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '');
  // The appended rule overrides the document's own, so that iOS never applies both margins.
  const cssMargin = Platform.OS === 'android' ? PAGE_MARGIN : 0;
  return {
    ...(isLetterRegion ? LETTER_SIZE : A4_SIZE),
    html: `${html}<style>@page { margin: ${cssMargin}pt; }</style>`,
    margins: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN },
  };
}

/** iOS rejects when the user closes the print dialog. */
function isPrintDialogDismissal(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}
