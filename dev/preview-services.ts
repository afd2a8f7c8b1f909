import { enableScreens } from 'react-native-screens';

import type { Services } from '@/services/types';

import { resolveApiOrigin } from './api-origin';
import { createFakePurchaseClient, PURCHASE_OUTCOMES } from './billing/fake-purchase-client';
import { parseOption } from './parse-option';
import { BrowserDatePicker } from './stand-ins/BrowserDatePicker';
import { CALENDAR_STATES, createCalendar } from './stand-ins/calendar';
import { emulateCoveredNoteList } from './stand-ins/covered-note-list';
import { documents, downloadTextFile } from './stand-ins/files';
import { createMailComposer, MAIL_COMPOSERS } from './stand-ins/mail-composer';
import { emulateMultilineInput } from './stand-ins/multiline-input';
import { emulateNextKey } from './stand-ins/next-key';
import { emulatePhoneSwitch } from './stand-ins/switch-style';
import { pdf } from './stand-ins/pdf';

export function createPreviewServices(): Services {
  // On by default on a phone only. Without it, the browser lays out and paints the inactive tabs.
  enableScreens();
  emulateCoveredNoteList();
  emulateMultilineInput();
  emulateNextKey();
  emulatePhoneSwitch();
  const query = new URLSearchParams(window.location.search);
  return {
    apiBaseUrl: resolveApiOrigin(window.location.origin),
    purchaseClient: createFakePurchaseClient(
      parseOption('purchase', query.get('purchase'), PURCHASE_OUTCOMES),
    ),
    calendar: createCalendar(parseOption('calendar', query.get('calendar'), CALENDAR_STATES)),
    mailComposer: createMailComposer(parseOption('mail', query.get('mail'), MAIL_COMPOSERS)),
    documents,
    pdf,
    DatePicker: BrowserDatePicker,
    shareTextFile: downloadTextFile,
    // Downloads belong to the browser, so the preview has no cache to clear.
    clearFileCache: () => Promise.resolve(),
    async openBrowser(url) {
      window.open(url, '_blank', 'noopener');
    },
  };
}
