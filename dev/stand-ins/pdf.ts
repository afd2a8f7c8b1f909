import type { PdfService, PrintableDocument } from '@/services/types';

const PRINT_FRAME_ID = 'print-frame';

/** The browser's print dialog both prints and saves a PDF. */
export const pdf: PdfService = { sharePdf: printInFrame, printPdf: printInFrame };

function printInFrame({ html, title }: PrintableDocument): Promise<void> {
  // print() can return before the dialog closes, so a frame stays until the next one replaces it.
  document.getElementById(PRINT_FRAME_ID)?.remove();

  return new Promise((resolve) => {
    const frame = document.createElement('iframe');
    frame.id = PRINT_FRAME_ID;
    frame.title = title;
    frame.hidden = true;
    frame.sandbox.add('allow-modals', 'allow-same-origin');
    frame.srcdoc = html;
    frame.addEventListener('load', () => {
      frame.contentWindow?.print();
      resolve();
    });
    document.body.append(frame);
  });
}
